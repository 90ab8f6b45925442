import {
  CATEGORIES,
  categoryName,
  formatMonth,
  LIMITS,
  t,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useHistory } from '../../../api/expenses';
import { useSection } from '../../../api/flat';
import {
  Chip,
  Column,
  EmptyState,
  Row,
  Select,
  TextBox,
  useMemberOptions,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { SPACE } from '../../../theme';
import { Pair } from '../form/pair';
import { useSettledText } from '../use-settled-text';
import { MonthList, pagingOf } from './month-list';
import { joinPages, useRecentHistory } from './use-recent-history';

export function SearchHistoryScreen({
  route,
}: ScreenProps<'SearchHistory'>): ReactNode {
  const people = useMemberOptions(useSection('members'));
  const [typed, setTyped] = useState('');
  const [userId, setUserId] = useState(route.params?.userId);
  const [category, setCategory] = useState(route.params?.category);
  const [month, setMonth] = useState(route.params?.month);
  const text = useSettledText(typed.trim()) || undefined;

  const search = { text, userId, category, month, potId: route.params?.potId };
  const isNarrowed = Object.values(search).some(Boolean);
  const recent = useRecentHistory();
  const history = useHistory(search, isNarrowed);
  const pages = history.data?.pages;
  const listing = useMemo(() => joinPages(pages ?? []), [pages]);
  return (
    <MonthList
      {...(isNarrowed ? { ...listing, paging: pagingOf(history) } : recent)}
      isNarrowed={isNarrowed}
      header={
        <TextBox
          label={t('Search by word or amount')}
          placeholder={t('Search by word or amount')}
          hideLabel
          autoFocus={!route.params}
          autoCorrect={false}
          returnKeyType="search"
          maxLength={LIMITS.titleLength}
          value={typed}
          onChangeText={setTyped}
        />
      }
      intro={
        <Column style={{ marginBottom: SPACE.page }}>
          <Pair>
            <Select
              label={t('Involving')}
              options={[{ value: undefined, label: t('Anyone') }, ...people]}
              value={userId}
              onChange={setUserId}
            />
            <Select
              label={t('Category')}
              options={[
                { value: undefined, label: t('Any|category') },
                ...CATEGORIES.map((value) => ({
                  value,
                  label: categoryName(value),
                })),
              ]}
              value={category}
              onChange={setCategory}
            />
          </Pair>
          {month !== undefined && (
            <Row>
              <Chip
                role="checkbox"
                selected
                icon="close"
                label={formatMonth(month)}
                onPress={() => setMonth(undefined)}
              />
            </Row>
          )}
        </Column>
      }
      empty={
        <EmptyState
          icon="magnify"
          hint={t('Nothing matches. Try fewer letters, or anyone.')}
        />
      }
    />
  );
}
