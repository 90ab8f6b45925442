import {
  formatWeight,
  readWeights,
  required,
  t,
  type BillJoining,
  type RecurringBill,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { TextBox } from '../../../components';
import { joinParts } from '../../wording';

interface JoiningWeights {
  fields: ReactNode;
  /** Null while one is missing or wrong, which its field then says. */
  read: () => BillJoining['weights'] | null;
}

/** Asks for someone's weight in each of these bills that is split by shares. */
export function useJoiningWeights(bills: RecurringBill[]): JoiningWeights {
  const { format } = useMoney();
  const nameOf = useNameOf();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [showsProblems, setShowsProblems] = useState(false);
  const readings = bills
    .filter(({ splitMethod }) => splitMethod === 'shares')
    .map((bill) => {
      const { weightDecimals, weights } = readWeights(
        [texts[bill.id] ?? ''],
        format,
      );
      return { bill, weightDecimals, ...required(weights[0]) };
    });
  return {
    fields: readings.map(
      ({ bill: { id, description, shares, weightDecimals = 0 }, problem }) => (
        <TextBox
          key={id}
          label={t('Shares in “{description}”', { description })}
          hint={joinParts(
            ...shares.map(
              ({ userId, weight }) =>
                !!weight &&
                t('{label}: {value}', {
                  label: nameOf(userId),
                  value: formatWeight(weight, weightDecimals, format),
                }),
            ),
          )}
          error={showsProblems ? problem : undefined}
          inputMode="decimal"
          value={texts[id] ?? ''}
          onChangeText={(text) => setTexts({ ...texts, [id]: text })}
        />
      ),
    ),
    read() {
      setShowsProblems(true);
      const weights = readings.flatMap(({ bill, weight, weightDecimals }) =>
        weight ? { billId: bill.id, weight, weightDecimals } : [],
      );
      return weights.length === readings.length ? weights : null;
    },
  };
}
