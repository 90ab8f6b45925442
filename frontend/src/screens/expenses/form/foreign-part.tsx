import { t } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useMoney } from '../../../api/money';
import { Select, TextBox } from '../../../components';
import { namedCurrencies } from '../../settings/region-options';
import { readForeign, type ForeignDraft } from './foreign-draft';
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
      namedCurrencies()
        .filter(({ code }) => code !== format.currency)
        .map(({ code, name }) => ({ value: code, label: code, detail: name })),
    [format],
  );
  return (
    <FormPart title={t('Another currency')} onRemove={() => onChange(null)}>
      <Select
        label={t('Currency')}
        options={options}
        value={currency}
        onChange={(chosen) =>
          chosen !== currency &&
          onChange({ ...foreign, currency: chosen, rate: '' })
        }
      />
      {currency !== '' && (
        <>
          <TextBox
            label={t('Amount in {currency}', { currency })}
            inputMode="decimal"
            value={amount}
            error={amount === '' ? undefined : original?.problem}
            onChangeText={(text) => onChange({ ...foreign, amount: text })}
          />
          <TextBox
            label={t('Rate for 1 {currency}', { currency })}
            currency={format.currency}
            inputMode="decimal"
            value={rate}
            hint={t('Or enter what was charged, below.')}
            error={converted?.problem}
            onChangeText={(text) => onChange({ ...foreign, rate: text })}
          />
        </>
      )}
    </FormPart>
  );
}
