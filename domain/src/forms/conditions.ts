import { formatPicked } from '../submissions/format-answer';
import { namesPoint, pickableAnswers, type Condition, type FormField } from './field';

/** Every condition that a later field could put on this one. */
export function conditionsOn(source: FormField): Condition[] {
  const { key } = source;
  const canBeAbnormal = namesPoint(source) || source.abnormal.length > 0;
  return [
    ...pickableAnswers(source).map((value) => ({ key, test: 'is' as const, value })),
    ...(canBeAbnormal ? [{ key, test: 'abnormal' as const, value: null }] : []),
    { key, test: 'answered', value: null },
  ];
}

export const isSameCondition = (a: Condition, b: Condition) =>
  a.key === b.key && a.test === b.test && a.value === b.value;

export function describeCondition({ key, test, value }: Condition, fields: readonly FormField[]) {
  const source = fields.find((field) => field.key === key);
  const states = {
    is: formatPicked(value ?? ''),
    abnormal: source?.kind === 'number' ? 'out of limit' : 'abnormal',
    answered: 'answered',
  };
  return `When “${source?.label ?? key}” is ${states[test]}`;
}
