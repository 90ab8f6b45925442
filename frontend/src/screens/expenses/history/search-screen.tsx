import { LIMITS } from '@flatmate/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useHistory } from '../../../api/expenses';
import { useSection } from '../../../api/flat';
import {
  EmptyState,
  Select,
  TextBox,
  useMemberOptions,
} from '../../../components';
import { MonthList, pagingOf } from './month-list';
import { joinPages, useRecentHistory } from './use-recent-history';

const TYPING_PAUSE_MS = 250;
const ANYONE = { value: undefined, label: 'Anyone' };

export function SearchHistoryScreen(): ReactNode {
  const people = useMemberOptions(useSection('members'));
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const [userId, setUserId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const isNarrowed = text !== '' || userId !== undefined;
  const recent = useRecentHistory();
  const history = useHistory({ text: text || undefined, userId }, isNarrowed);
  const pages = history.data?.pages;
  const listing = useMemo(() => joinPages(pages ?? []), [pages]);
  return (
    <MonthList
      {...(isNarrowed ? { ...listing, paging: pagingOf(history) } : recent)}
      totalCaption={isNarrowed ? 'in matching expenses' : undefined}
      header={
        <>
          <TextBox
            label="Search descriptions and items"
            placeholder="Search descriptions and items"
            hideLabel
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            maxLength={LIMITS.titleLength}
            value={typed}
            onChangeText={setTyped}
          />
          <Select<string | undefined>
            label="Involving"
            options={[ANYONE, ...people]}
            value={userId}
            onChange={setUserId}
          />
        </>
      }
      empty={
        <EmptyState
          icon="magnify"
          hint="Nothing matches. Try fewer letters, or anyone."
        />
      }
    />
  );
}
