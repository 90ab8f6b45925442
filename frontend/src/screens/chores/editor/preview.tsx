import { describeTiming } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Panel } from '../../../components';
import { NextTurns } from '../next-turns';
import { isRefined } from './chore-form';
import { useDraft, type DraftProps } from './use-draft';

/** Enough to see who starts and that it passes on. A finer schedule needs more to be checked. */
const PLAIN_TURNS = 2;

/** The schedule in words and the next turns, as saving would leave them. */
export function Preview(props: DraftProps): ReactNode {
  const draft = useDraft(props);
  if (draft === null) return null;
  const { chore } = draft;
  const isPlain = chore.frequency === 'weekly' && !isRefined(chore);
  return (
    <Panel title={describeTiming(chore)}>
      <NextTurns
        {...draft}
        count={isPlain && !props.chore ? PLAIN_TURNS : undefined}
      />
    </Panel>
  );
}
