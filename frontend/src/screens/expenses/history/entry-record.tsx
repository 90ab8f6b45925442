import {
  dayAt,
  describeChanges,
  formatDay,
  timeAt,
  type EditRecord,
  type Entry,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useToday } from '../../../api/flat';
import { Card, Panel, Text } from '../../../components';
import { useCostWords } from '../cost-words';
import { useWording } from '../wording';

interface EntryRecordProps {
  entry: Entry;
  edits: EditRecord[];
  /** Stands in for edits that have not loaded. */
  children?: ReactNode;
}

/** Who added, edited and deleted an entry, and when, oldest first. */
export function EntryRecord({
  entry,
  edits,
  children,
}: EntryRecordProps): ReactNode {
  const { object } = useWording();
  const words = useCostWords();
  const { timeZone } = useFlat();
  const today = useToday();
  const when = (instant: string): string => {
    const moment = new Date(instant);
    return `${formatDay(dayAt(moment, timeZone), today)}, ${timeAt(moment, timeZone).slice(0, 5)}`;
  };
  const isExpense = entry.kind !== 'settlement';
  const origin =
    isExpense && entry.billId
      ? 'Posted by a recurring bill'
      : `${entry.importId ? 'Imported' : 'Added'} by ${object(entry.createdBy)}`;
  return (
    <Panel title="Record">
      <Card
        icon="plus-circle-outline"
        title={origin}
        subtitle={when(entry.createdAt)}
      />
      {edits.map((edit, order) => (
        <Card
          key={order}
          icon="pencil-outline"
          title={`Edited by ${object(edit.editedBy)}`}
          subtitle={when(edit.editedAt)}
        >
          {describeChanges(edit, words).map((change, place) => (
            <Text key={place} tabular>
              {change}
            </Text>
          ))}
        </Card>
      ))}
      {children}
      {entry.deletedAt && entry.deletedBy && (
        <Card
          icon="trash-can-outline"
          title={`${isExpense ? 'Deleted' : 'Voided'} by ${object(entry.deletedBy)}`}
          subtitle={when(entry.deletedAt)}
        />
      )}
    </Panel>
  );
}
