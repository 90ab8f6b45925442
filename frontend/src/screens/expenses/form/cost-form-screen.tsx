import {
  inJoinOrder,
  listInWords,
  msg,
  SPLIT_METHODS,
  t,
  type Cost,
  type CostItem,
  type CostPeriod,
  type Day,
  type Member,
} from '@flatmate/core';
import { useCallback, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useFlat } from '../../../api/flat';
import { usePots } from '../../../api/pots';
import {
  Chip,
  Column,
  FormScreen,
  Row,
  Text,
  TextField,
  type Submission,
} from '../../../components';
import { useWording } from '../wording';
import { AmountFields } from './amount-fields';
import { CategoryButton } from './category-button';
import { readCost, type CostDraft, type CostReading } from './cost-draft';
import { previewCost } from './cost-preview';
import { ItemsPart } from './items-part';
import { MoreRow, type MoreOption } from './more-row';
import { NamedSplitsSheet } from './named-splits-sheet';
import { NotePart } from './note-part';
import { Pair } from './pair';
import { PayerField } from './payer-field';
import { PayersPart } from './payers-part';
import { PotPart } from './pot-part';
import {
  idsOf,
  leftOutOf,
  spreadRest,
  type Roster,
  type SplitChoice,
  type SplitDraft,
} from './split-draft';
import { SplitEditor } from './split-editor';
import { SplitShortcuts } from './split-shortcuts';

const DIRTY = { shouldDirty: true };

/** What "More" can add to either form, and what each begins as. */
const PARTS = [
  {
    name: 'items',
    blank: [],
    icon: 'receipt-text-outline',
    label: msg('Items|of a receipt'),
    hint: msg('Things or vouchers that are only for some of you'),
  },
  {
    name: 'note',
    blank: '',
    icon: 'note-text-outline',
    label: msg('Note'),
    hint: undefined,
  },
  {
    name: 'payers',
    blank: {},
    icon: 'account-multiple-outline',
    label: msg('Several payers'),
    hint: undefined,
  },
  {
    name: 'foreign',
    blank: { currency: '', amount: '', rate: '' },
    icon: 'swap-horizontal',
    label: msg('Another currency'),
    hint: undefined,
  },
] as const;

/** What an expense and a recurring bill each work out in their own way. */
export interface Occasion {
  /** Each is left out while it is not sound. */
  date?: Day;
  period?: CostPeriod;
  roster: Roster;
  problem: string | null;
  /** Stays in view above Save, while nothing is wrong. */
  consequence?: string;
  /** It can no longer move into or out of a pot. */
  hasFixedBooks: boolean;
  /** A refund that can be split as its expense was. */
  hasExpense?: boolean;
  isNew: boolean;
  offersLastSplit: boolean;
  /** What the server would make of the form. It throws what the server would refuse. */
  costOf: (reading: CostReading) => Cost | undefined;
}

interface CostFormScreenProps<Draft extends CostDraft> {
  form: UseFormReturn<Draft>;
  submission: Submission;
  /** Who can be named. */
  people: Member[];
  placeholder: string;
  occasion: Occasion;
  intro?: ReactNode;
  /** Goes beside the payer, where there is room. */
  dayField?: ReactNode;
  /** Further fields, above "More". */
  children?: ReactNode;
  besideMore?: ReactNode;
  /** Come first under "More". */
  moreOptions: (MoreOption | false)[];
  /** A split by room needs a period. */
  onByRoom?: () => void;
}

/** What for, how much, who pays and who shares it. Save stays disabled until it all adds up. */
export function CostFormScreen<Draft extends CostDraft>({
  submission,
  people,
  occasion,
  onByRoom,
  ...slots
}: CostFormScreenProps<Draft>): ReactNode {
  // A form also serves for any part of its fields, which its type cannot say.
  const form = slots.form as unknown as UseFormReturn<CostDraft>;
  const { control, formState, setFocus, setValue } = form;
  const { roster, hasFixedBooks } = occasion;
  const { format, nameOf } = useWording();
  const { rooms } = useFlat();
  const [isNaming, setNaming] = useState(false);
  const [kind, amount, potId, payerId, payers, items, foreign, split, note] =
    useWatch({
      control,
      name: [
        'kind',
        'amount',
        'potId',
        'payerId',
        'payers',
        'items',
        'foreign',
        'split',
        'note',
      ],
    });
  const draft = {
    description: '',
    kind,
    amount,
    potId,
    payerId,
    payers,
    items,
    foreign,
    split,
    note,
  };
  const isRefund = kind === 'refund';
  const openPotIds = usePots().map(({ id }) => id);
  const potIds = hasFixedBooks
    ? [potId].filter((id) => id !== null)
    : openPotIds;
  const reading = readCost(draft, roster, format);
  const { shareProblems } = reading;
  const {
    amountMinor,
    splitMethod,
    participants = [],
    weightDecimals,
  } = reading.input;
  const namesOf = (userIds: string[]): string =>
    listInWords(userIds.map(nameOf));
  const unweighed = namesOf(
    Object.keys(shareProblems).filter(
      (userId) => splitMethod === 'shares' && !split.weights[userId],
    ),
  );
  const leftOut = namesOf(leftOutOf(split, roster));
  const {
    cost,
    problem,
    unassignedMinor = 0,
  } = previewCost(
    {
      ...reading,
      problem:
        occasion.problem ??
        (unweighed
          ? t('Enter the shares for {people}', { people: unweighed })
          : reading.problem),
    },
    () => occasion.costOf(reading),
    format,
  );
  const remarks = [
    leftOut && t('Leaves out {people}', { people: leftOut }),
    occasion.consequence,
  ].filter(Boolean);

  const setSplit = useCallback(
    (changed: SplitDraft) => {
      setValue('split', changed, DIRTY);
      if (changed.choice === 'byRoom') onByRoom?.();
    },
    [setValue, onByRoom],
  );
  const isProportional = split.choice === 'byItems';
  const setProportional = (isOn: boolean): void =>
    setSplit({ ...split, choice: isOn ? 'byItems' : 'equal' });
  function setItems(changed: CostItem[] | null): void {
    setValue('items', changed, DIRTY);
    if (!changed && isProportional) setProportional(false);
  }

  const choices: SplitChoice[] = occasion.hasExpense
    ? ['byExpense', 'equal', 'exact']
    : [...SPLIT_METHODS, ...(rooms.length > 0 ? (['byRoom'] as const) : [])];
  const options: MoreOption[] = [
    ...slots.moreOptions.filter((option) => option !== false),
    ...PARTS.filter(({ name }) => draft[name] === null).map(
      ({ name, blank, icon, label, hint }) => ({
        icon,
        label: t(label),
        hint: hint && t(hint),
        onChoose: () => setValue(name, blank as never),
      }),
    ),
    ...potIds.slice(0, potId ? 0 : 1).map((id): MoreOption => ({
      label: t('For a pot'),
      hint: t('Paid from someone’s own pocket, on a pot’s behalf'),
      icon: 'piggy-bank-outline',
      onChoose: () => setValue('potId', id, DIRTY),
    })),
    {
      label: t('Named splits'),
      hint: t('Save this split, or choose the flat’s default'),
      icon: 'bookmark-outline',
      onChoose: () => setNaming(true),
    },
  ];
  const isSplitSound =
    participants.length > 0 && Object.keys(shareProblems).length === 0;

  return (
    <FormScreen
      submission={submission}
      submitDisabled={problem !== null}
      summary={
        problem === null ? (
          remarks.length > 0 && (
            <Text aria-live="polite" bold centered>
              {remarks.join(' · ')}
            </Text>
          )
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
        label={t('Description')}
        placeholder={slots.placeholder}
        autoFocus={formState.defaultValues?.description === ''}
        right={<CategoryButton form={form} isNew={occasion.isNew} />}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <AmountFields form={form} />
      <Pair>
        {!payers && <PayerField {...{ form, people, potIds, isRefund }} />}
        {slots.dayField}
      </Pair>
      {payers && (
        <PayersPart
          {...{ people, payers, isRefund }}
          problems={reading.payerProblems}
          onChange={(changed) => setValue('payers', changed, DIRTY)}
        />
      )}
      {potId && (payers || payerId !== potId) && (
        <PotPart
          {...{ potId, potIds }}
          isFixed={hasFixedBooks}
          onChange={(id) => setValue('potId', id, DIRTY)}
        />
      )}
      {slots.children}
      {items && (
        <ItemsPart
          {...{ items, amountMinor, people, isProportional }}
          onChange={setItems}
          onProportional={setProportional}
        />
      )}
      {note !== null && <NotePart form={form} />}
      <Row gap={4}>
        <Column grow>
          <MoreRow options={options} />
        </Column>
        {slots.besideMore}
      </Row>
      <SplitEditor
        {...{ people, cost, roster, choices }}
        draft={split}
        problems={shareProblems}
        date={occasion.date}
        period={occasion.period}
        onChange={setSplit}
        shortcuts={
          <>
            {amountMinor !== null && unassignedMinor > 0 && (
              <Chip
                icon="equal"
                label={t('Split the rest equally')}
                onPress={() =>
                  setSplit(spreadRest(split, roster, amountMinor, format))
                }
              />
            )}
            {!occasion.hasExpense && (
              <SplitShortcuts
                {...{ form, roster }}
                offersLastSplit={occasion.offersLastSplit}
                onChange={setSplit}
              />
            )}
          </>
        }
      />
      {isNaming && (
        <NamedSplitsSheet
          split={
            isSplitSound && splitMethod
              ? {
                  splitMethod,
                  participants: inJoinOrder(participants, idsOf(people)),
                  weightDecimals,
                }
              : null
          }
          onClose={() => setNaming(false)}
        />
      )}
    </FormScreen>
  );
}
