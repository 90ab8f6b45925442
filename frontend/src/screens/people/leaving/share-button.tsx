import { t } from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import type { Pages } from '../../../api/expenses';
import { Button } from '../../../components';
import { shareText } from '../../../platform/share-text';

const PAGES_TO_SHARE = 10;

interface ShareButtonProps {
  statement: Pages<unknown>;
  /** The pages that have been read, as a message. */
  describe: () => string;
}

/** A browser shares only soon after a tap, so the pages are read beforehand. A tap that comes first waits for them. */
export function ShareButton({
  statement,
  describe,
}: ShareButtonProps): ReactNode {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = statement;
  const [isAsked, setAsked] = useState(false);
  const wantsMore =
    hasNextPage && !isError && (data?.pages.length ?? 0) < PAGES_TO_SHARE;
  const isReading = wantsMore || isFetching;

  useEffect(() => {
    if (wantsMore && !isFetching) void fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);
  useEffect(() => {
    if (!isAsked || isReading) return;
    setAsked(false);
    if (!isError) void shareText(describe());
  }, [isAsked, isReading, isError, describe]);

  return (
    <Button
      kind="tonal"
      icon="share-variant-outline"
      label={isError ? t('Load the statement again') : t('Share the statement')}
      loading={isReading && (isAsked || isError)}
      onPress={() => (isError ? void statement.refetch() : setAsked(true))}
    />
  );
}
