import { CURRENCIES, currencySymbolOf } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useMoney } from '../../../api/money';
import { Select, TextBox } from '../../../components';
import { readForeign, type ForeignDraft } from './cost-draft';
import { FormPart } from './form-part';

interface ForeignPartProps {
  foreign: ForeignDraft;
  onChange: (foreign: ForeignDraft | null) => void;
}

export function ForeignPart({
  foreign,
  onChange,
}: ForeignPartProps): ReactNode {
  const { format } = useMoney();
  const { currency, amount, rate } = foreign;
  const { original, converted } = readForeign(foreign, format);
  const options = useMemo(
    () =>
      CURRENCIES.filter(({ code }) => code !== format.currency).map(
        ({ code, name }) => ({ value: code, label: code, detail: name }),
      ),
    [format],
  );
  return (
    <FormPart title="Another currency" onRemove={() => onChange(null)}>
      <Select
        label="Currency"
        options={options}
        value={currency}
        onChange={(chosen) => onChange({ ...foreign, currency: chosen })}
      />
      {currency !== '' && (
        <>
          <TextBox
            label={`Amount in ${currency}`}
            inputMode="decimal"
            value={amount}
            error={amount === '' ? undefined : original?.problem}
            onChangeText={(text) => onChange({ ...foreign, amount: text })}
          />
          <TextBox
            label={`Rate for 1 ${currency}`}
            prefix={currencySymbolOf(format.currency)}
            inputMode="decimal"
            value={rate}
            hint={`Give a rate, or the amount charged in ${format.currency} below. Only that amount counts.`}
            error={converted?.problem}
            onChangeText={(text) => onChange({ ...foreign, rate: text })}
          />
        </>
      )}
    </FormPart>
  );
}
