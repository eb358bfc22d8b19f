import { currencies, exponentOf } from '@icm/domain/money/currency';
import { toMajorUnits, toMinorUnits, writeAmount } from '@icm/domain/money/money';
import { useEffect, useEffectEvent, useState } from 'react';
import { asField } from '../../forms/fields';
import type { InputProps } from '../../ui/inputs/labelled';
import { NumberBox, type NumberBoxProps } from '../../ui/inputs/number-box';
import { Picker } from '../../ui/inputs/picker';

/** Its value is in minor units, but a person sees and types the amount as money: 12.50. */
function MoneyBox({
  currency,
  value = null,
  onChange,
  error,
  ...rest
}: NumberBoxProps & { currency: string }) {
  const given = () => ({ minor: value, amount: value && toMajorUnits(value, currency) });
  const [shown, setShown] = useState(given);
  if (!Object.is(shown.minor, value)) setShown(given);

  function change(amount: number | null) {
    const minor = amount && toMinorUnits(amount, currency);
    setShown({ minor, amount });
    if (!Object.is(minor, value)) onChange(minor);
  }

  // 1,010 dollars corrected to yen are 1,010 yen, though that is other minor units.
  const keepAmount = useEffectEvent(() => change(shown.amount));
  useEffect(() => keepAmount(), [currency]);

  const isTooFine = Number.isNaN(value) && !Number.isNaN(shown.amount);
  return (
    <NumberBox
      {...rest}
      keyboardType="decimal-pad"
      value={shown.amount}
      format={(amount) => writeAmount(amount, currency)}
      onChange={change}
      error={isTooFine ? `${currency} has ${exponentOf(currency) || 'no'} decimals.` : error}
    />
  );
}

export const MoneyField = asField(MoneyBox);

const options = currencies.map((code) => ({ value: code, label: code }));

export const CurrencyPicker = ({ onChange, ...props }: InputProps<string>) => (
  <Picker {...props} options={options} onChange={(code) => code && onChange(code)} />
);

export const CurrencyField = asField(CurrencyPicker);
