import type {
  Books,
  Cost,
  CostInput,
  CostPeriod,
  Day,
  Member,
} from '@flatmate/core';
import { useCallback, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useSection } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  Chip,
  FormScreen,
  MemberField,
  Text,
  TextField,
  type Submission,
} from '../../../components';
import { AmountFields } from './amount-fields';
import { readCost, type CostDraft } from './cost-draft';
import { previewCost } from './cost-preview';
import { ItemsPart } from './items-part';
import { MoreRow, type MoreOption } from './more-row';
import { NamedSplitsSheet } from './named-splits-sheet';
import { Pair } from './pair';
import { PayersPart } from './payers-part';
import { splitInForce, spreadRest, type SplitDraft } from './split-draft';
import { SplitEditor } from './split-editor';
import { SplitShortcuts } from './split-shortcuts';

const DIRTY = { shouldDirty: true };

/** What an expense and a recurring bill each work out in their own way. */
export interface Occasion {
  /** Each is left out while it is not sound. */
  date?: Day;
  period?: CostPeriod;
  problem: string | null;
  isRefund: boolean;
  isNew: boolean;
  /** What the server would make of this input. */
  costOf: (input: CostInput, books: Books) => Cost;
}

interface CostFormScreenProps<Draft extends CostDraft, Output> {
  form: UseFormReturn<Draft, unknown, Output>;
  submission: Submission;
  /** Who can be named. */
  people: Member[];
  placeholder: string;
  occasion: Occasion;
  intro?: ReactNode;
  amountHint?: string;
  /** Goes beside the payer, where there is room. */
  dayField?: ReactNode;
  /** Further fields, above "More". */
  children?: ReactNode;
  /** Come first under "More". */
  moreOptions?: MoreOption[];
  /** Goes above the split. */
  splitHeader?: ReactNode;
  /** Stays in view above Save, while nothing is wrong. */
  summary?: ReactNode;
}

/** What for, how much, who pays and who shares it. Save stays disabled until it all adds up. */
export function CostFormScreen<Draft extends CostDraft, Output>({
  submission,
  people,
  occasion,
  moreOptions = [],
  ...slots
}: CostFormScreenProps<Draft, Output>): ReactNode {
  // A form also serves for any part of its fields, which its type cannot say.
  const form = slots.form as unknown as UseFormReturn<CostDraft>;
  const { control, formState, setFocus, setValue } = form;
  const { format } = useMoney();
  const books = { people: useSection('members'), format };
  const [isNaming, setNaming] = useState(false);
  const [amount, payerId, payers, items, foreign, typedSplit, everyone] =
    useWatch({
      control,
      name: [
        'amount',
        'payerId',
        'payers',
        'items',
        'foreign',
        'split',
        'everyone',
      ],
    });
  const split = splitInForce({ split: typedSplit, everyone });
  const reading = readCost(
    { description: '', amount, payerId, payers, items, foreign, split },
    format,
  );
  const { amountMinor, splitMethod, participants, weightDecimals } =
    reading.input;
  const {
    cost,
    problem,
    unassignedMinor = 0,
  } = previewCost(
    { ...reading, problem: occasion.problem ?? reading.problem },
    (input) => occasion.costOf(input, books),
    format,
  );
  const setSplit = useCallback(
    (changed: SplitDraft) => setValue('split', changed, DIRTY),
    [setValue],
  );
  const payerLabel = occasion.isRefund ? 'Received by' : 'Paid by';

  const ownOptions: (MoreOption | false)[] = [
    !items && {
      label: 'Items',
      hint: 'Parts of a receipt that only some of you share',
      icon: 'receipt-text-outline',
      onChoose: () => setValue('items', []),
    },
    !payers && {
      label: 'Several payers',
      hint: 'Who put in how much',
      icon: 'account-multiple-outline',
      onChoose: () => setValue('payers', {}, DIRTY),
    },
    !foreign && {
      label: 'Another currency',
      hint: 'Keep the original amount beside the flat’s',
      icon: 'swap-horizontal',
      onChoose: () =>
        setValue('foreign', { currency: '', amount: '', rate: '' }, DIRTY),
    },
    {
      label: 'Named splits',
      hint: 'Save this split for next time, or delete one',
      icon: 'bookmark-outline',
      onChoose: () => setNaming(true),
    },
  ];
  const options = [
    ...moreOptions,
    ...ownOptions.filter((option) => option !== false),
  ];
  const isSplitSound =
    participants.length > 0 && Object.keys(reading.shareProblems).length === 0;

  return (
    <FormScreen
      submission={submission}
      submitDisabled={problem !== null}
      summary={
        problem === null ? (
          slots.summary
        ) : (
          <Text
            role="alert"
            aria-live="polite"
            variant="title"
            tone="negative"
            bold
            centered
            tabular
          >
            {problem}
          </Text>
        )
      }
    >
      {slots.intro}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={slots.placeholder}
        autoFocus={formState.defaultValues?.description === ''}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <AmountFields form={form} hint={slots.amountHint} />
      <Pair>
        {!payers && (
          <MemberField
            control={control}
            name="payerId"
            label={payerLabel}
            members={people}
          />
        )}
        {slots.dayField}
      </Pair>
      {payers && (
        <PayersPart
          {...{ people, payers }}
          label={payerLabel}
          problems={reading.payerProblems}
          onChange={(changed) => setValue('payers', changed, DIRTY)}
        />
      )}
      {slots.children}
      {items && (
        <ItemsPart
          {...{ items, amountMinor, people }}
          onChange={(changed) => setValue('items', changed, DIRTY)}
        />
      )}
      <MoreRow options={options} />
      {slots.splitHeader}
      <SplitEditor
        {...{ people, cost }}
        isForEveryone={everyone ?? false}
        draft={split}
        problems={reading.shareProblems}
        date={occasion.date}
        period={occasion.period}
        onChange={setSplit}
        shortcuts={
          <>
            {amountMinor !== null && unassignedMinor > 0 && (
              <Chip
                icon="equal"
                label="Split the rest equally"
                onPress={() => setSplit(spreadRest(split, amountMinor, format))}
              />
            )}
            <SplitShortcuts
              {...{ form, people }}
              offersLastSplit={occasion.isNew}
            />
          </>
        }
      />
      {isNaming && (
        <NamedSplitsSheet
          split={
            isSplitSound ? { splitMethod, participants, weightDecimals } : null
          }
          onClose={() => setNaming(false)}
        />
      )}
    </FormScreen>
  );
}
