import {
  describeCause,
  describeChanges,
  msg,
  t,
  type EditRecord,
  type Entry,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { Card, Panel, Text, type CardProps } from '../../../components';
import { useAnyName } from '../../activity/use-sentence';
import { joinParts } from '../../wording';
import { useCostWords } from '../cost-words';
import { useWording } from '../wording';
import { useMoment } from './use-moment';

const DEEDS = {
  added: [msg('Added by you'), msg('Added by {name}')],
  imported: [msg('Imported by you'), msg('Imported by {name}')],
  edited: [msg('Edited by you'), msg('Edited by {name}')],
  deleted: [msg('Deleted by you'), msg('Deleted by {name}')],
  voided: [msg('Voided by you'), msg('Voided by {name}')],
} as const;

/** Who edited and deleted an entry, oldest first, and where it came from. */
export function EntryRecord({
  entry,
  edits,
}: {
  entry: Entry;
  edits: EditRecord[];
}): ReactNode {
  const { myId } = useWording();
  const nameOf = useAnyName([
    entry.createdBy,
    entry.deletedBy,
    ...edits.map(({ editedBy }) => editedBy),
  ]);
  const words = useCostWords();
  const when = useMoment();
  const by = (deed: keyof typeof DEEDS, userId: string): string =>
    t(DEEDS[deed][userId === myId ? 0 : 1], { name: nameOf(userId) });
  const headingOf = ({ editedBy, editedAt, causes }: EditRecord): CardProps => {
    const [title, ...rest] = [
      ...(causes ?? []).map((cause) => describeCause(cause, nameOf)),
      by('edited', editedBy),
      when(editedAt),
    ];
    return { title, subtitle: joinParts(...rest) };
  };
  const isPayment = entry.kind === 'settlement';
  const posted = isPayment
    ? t('Posted by a standing order')
    : t('Posted by a recurring bill');
  const origin = entry.billId
    ? posted
    : by(entry.importId ? 'imported' : 'added', entry.createdBy);
  return (
    <>
      {(edits.length > 0 || entry.deletedAt !== null) && (
        <Panel title={t('Changes')}>
          {edits.map((edit, order) => (
            <Card key={order} icon="pencil-outline" {...headingOf(edit)}>
              {describeChanges(edit, words).map((change, place) => (
                <Text key={place} tabular>
                  {change}
                </Text>
              ))}
            </Card>
          ))}
          {entry.deletedAt && entry.deletedBy && (
            <Card
              icon="trash-can-outline"
              title={by(isPayment ? 'voided' : 'deleted', entry.deletedBy)}
              subtitle={when(entry.deletedAt)}
            />
          )}
        </Panel>
      )}
      <Text variant="caption" tone="muted" centered>
        {joinParts(origin, when(entry.createdAt))}
      </Text>
    </>
  );
}
