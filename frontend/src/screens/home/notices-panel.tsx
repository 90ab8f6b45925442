import { t, type Notice, type NoticeKind } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf } from '../../api/flat';
import { useSeeNotices, useWaitingNotices } from '../../api/notices';
import {
  Button,
  Card,
  IconButton,
  Panel,
  type IconName,
} from '../../components';
import { useMoment } from '../use-moment';
import { WrappingHeading } from './home-panel';
import { useOpenNotice } from './use-open-notice';

const SHOWN_AT_FIRST = 3;
const ICONS: Record<NoticeKind, IconName> = {
  reminder: 'bell-ring-outline',
  chore: 'broom',
  nudge: 'hand-wave-outline',
  money: 'cash-multiple',
  bill: 'receipt-text-outline',
};

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { key, kind, title, fireAt, fromId } = notice;
  const nameOf = useNameOf();
  const open = useOpenNotice();
  const see = useSeeNotices();
  const when = useMoment()(fireAt);
  return (
    <Card
      dense
      icon={ICONS[kind]}
      title={title}
      subtitle={
        fromId
          ? t('From {name}, {when}', { name: nameOf(fromId), when })
          : t('Sent {when}', { when })
      }
      onPress={() => open(notice)}
      action={
        <IconButton
          icon="close"
          tone="muted"
          label={t('Dismiss {title}', { title })}
          onPress={() => see([key])}
        />
      }
    />
  );
}

/** What was sent to the member, whether or not a notification reached them. */
export function NoticesPanel(): ReactNode {
  const notices = useWaitingNotices();
  const see = useSeeNotices();
  const [showsAll, setShowsAll] = useState(false);
  if (notices.length === 0) return null;
  const shown = showsAll ? notices : notices.slice(0, SHOWN_AT_FIRST);
  const hasMore = shown.length < notices.length;
  return (
    <Panel>
      <WrappingHeading title={t('New for you')}>
        {hasMore && (
          <Button
            kind="text"
            label={t('Show all {count}', { count: notices.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {!hasMore && notices.length > 1 && (
          <Button
            kind="text"
            label={t('Dismiss all')}
            onPress={() => see(notices.map(({ key }) => key))}
          />
        )}
      </WrappingHeading>
      {shown.map((notice) => (
        <NoticeCard key={notice.key} notice={notice} />
      ))}
    </Panel>
  );
}
