import type { DisplayUnit } from '@icm/domain/units/units';
import { useState } from 'react';
import { asField } from '../../forms/fields';
import { NumberBox, type NumberBoxProps } from '../../ui/inputs/number-box';

/** A stored value, shown and typed in the person's units. Left untouched, it is never rewritten. */
function QuantityBox({
  unit,
  label,
  value = null,
  onChange,
  ...rest
}: NumberBoxProps & { unit: DisplayUnit }) {
  // Converting there and back could round what is being typed.
  const [last, setLast] = useState<{
    typed: number | null;
    stored: number | null;
    symbol: string;
  }>();
  const isOwn = last && Object.is(last.stored, value) && last.symbol === unit.symbol;

  function change(typed: number | null) {
    const stored = typed === null ? null : unit.toStored(typed);
    setLast({ typed, stored, symbol: unit.symbol });
    onChange(stored);
  }

  return (
    <NumberBox
      label={unit.symbol ? `${label} (${unit.symbol})` : label}
      value={isOwn ? last.typed : value === null ? null : unit.shownLimit(value)}
      onChange={change}
      {...rest}
    />
  );
}

export const QuantityField = asField(QuantityBox);
