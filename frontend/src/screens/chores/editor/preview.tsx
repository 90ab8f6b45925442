import { describeTiming } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Panel } from '../../../components';
import { NextTurns } from '../next-turns';
import { useDraft, type DraftProps } from './use-draft';

/** The schedule in words and the next turns, as saving would leave them. */
export function Preview(props: DraftProps): ReactNode {
  const draft = useDraft(props);
  if (draft === null) return null;
  return (
    <Panel
      title={describeTiming(draft)}
      subtitle={draft.frequency === 'once' ? undefined : 'The next five turns'}
    >
      <NextTurns chore={draft} />
    </Panel>
  );
}
