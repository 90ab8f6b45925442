import type { SplitMethod } from '@flatmate/core';
import { useCallback, type ReactNode } from 'react';
import {
  Chip,
  Column,
  FieldGroup,
  Row,
  SegmentedSwitch,
  Text,
  type Option,
} from '../../../components';
import { useFirstRowsFirst } from '../use-first-rows-first';
import { useWording } from '../wording';
import type { SplitDraft, SplitPreview, SplitRow } from './split-draft';
import { SplitLine } from './split-line';

const METHODS: Option<SplitMethod>[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'exact', label: 'Exact' },
  { value: 'shares', label: 'Shares' },
];

interface SplitEditorProps {
  draft: SplitDraft;
  preview: SplitPreview;
  onChange: (draft: SplitDraft) => void;
  shortcut?: ReactNode;
}

export function SplitEditor({
  draft,
  preview,
  onChange,
  shortcut,
}: SplitEditorProps): ReactNode {
  const wording = useWording();
  const { splitMethod, rows } = draft;
  const shown = useFirstRowsFirst(rows);
  const isEveryoneIn = rows.every(({ isIncluded }) => isIncluded);
  const changeRows = useCallback(
    (change: (row: SplitRow) => SplitRow) =>
      onChange({ ...draft, rows: draft.rows.map(change) }),
    [draft, onChange],
  );
  const replaceRow = useCallback(
    (changed: SplitRow) =>
      changeRows((row) => (row.userId === changed.userId ? changed : row)),
    [changeRows],
  );
  return (
    <Column>
      <FieldGroup label="Split">
        <SegmentedSwitch
          label="Split"
          options={METHODS}
          value={splitMethod}
          onChange={(chosen) => onChange({ ...draft, splitMethod: chosen })}
        />
      </FieldGroup>
      <Row wrap gap={8}>
        {shortcut}
        {rows.length > 3 && (
          <Chip
            label={isEveryoneIn ? 'Untick all' : 'Tick all'}
            onPress={() =>
              changeRows((row) => ({ ...row, isIncluded: !isEveryoneIn }))
            }
          />
        )}
      </Row>
      <Column gap={4} role="group" aria-label="Who shares it">
        {shown.map((row) => (
          <SplitLine
            key={row.userId}
            {...{ row, splitMethod, wording }}
            shareMinor={preview.shares[row.userId]}
            carriesRemainder={preview.remainderCarriers.includes(row.userId)}
            problem={preview.rowProblems[row.userId]}
            onChange={replaceRow}
          />
        ))}
      </Column>
      {preview.remainderCarriers.length > 0 && (
        <Text tone="muted">{wording.remainder(preview.remainderCarriers)}</Text>
      )}
    </Column>
  );
}
