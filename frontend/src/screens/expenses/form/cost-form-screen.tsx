import { readPositiveAmount, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../../api/money';
import {
  FormScreen,
  MemberField,
  Row,
  Text,
  TextField,
  type Submission,
} from '../../../components';
import { AmountField } from './amount-field';
import type { CostDraft } from './cost-form';
import { previewSplit } from './split-draft';
import { SplitEditor } from './split-editor';

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

interface CostFormScreenProps<Draft extends CostDraft, Output> {
  form: UseFormReturn<Draft, unknown, Output>;
  submission: Submission;
  /** Who can be the payer. */
  people: Member[];
  placeholder: string;
  intro?: ReactNode;
  /** A shortcut above the split. */
  splitShortcut?: ReactNode;
  /** Goes beside the payer, where there is room. */
  dayField?: ReactNode;
  /** Further fields, above the split. */
  children?: ReactNode;
}

/** What for, how much, who pays and who shares it. Save stays disabled until the split is sound. */
export function CostFormScreen<Draft extends CostDraft, Output>({
  submission,
  people,
  placeholder,
  intro,
  splitShortcut,
  dayField,
  children,
  form,
}: CostFormScreenProps<Draft, Output>): ReactNode {
  // A form also serves for any part of its fields, which its type cannot say.
  const { control, formState, setFocus } =
    form as unknown as UseFormReturn<CostDraft>;
  const { format } = useMoney();
  const { field: split } = useController({ control, name: 'split' });
  const amount = useWatch({ control, name: 'amount' });
  const preview = previewSplit(
    split.value,
    readPositiveAmount(amount, format).amountMinor,
    format,
  );
  return (
    <FormScreen
      submission={submission}
      submitDisabled={preview.problem !== null}
      summary={
        preview.problem !== null && (
          <Text
            role="alert"
            aria-live="polite"
            variant="title"
            tone="negative"
            bold
            centered
            tabular
          >
            {preview.problem}
          </Text>
        )
      }
    >
      {intro}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder={placeholder}
        autoFocus={formState.defaultValues?.description === ''}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('amount')}
      />
      <AmountField control={control} name="amount" />
      <Row wrap style={styles.pair}>
        <View style={styles.half}>
          <MemberField
            control={control}
            name="payerId"
            label="Paid by"
            members={people}
          />
        </View>
        {dayField && <View style={styles.half}>{dayField}</View>}
      </Row>
      {children}
      <SplitEditor
        draft={split.value}
        preview={preview}
        onChange={split.onChange}
        shortcut={splitShortcut}
      />
    </FormScreen>
  );
}
