import { findingOf } from '@icm/domain/forms/rules';
import { mayBeUnfinished } from '@icm/domain/round-run/typing';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../session/context';
import type { FieldProps } from './use-filling';

const pauseMs = 1200;

/**
 * The first digit of a healthy reading is often below its low limit. Flashing an alarm for it
 * would teach people to ignore red, so such a value is judged only after a pause in the typing.
 */
export function useVerdict({ field, answer }: FieldProps, isTyping: boolean) {
  const { clock } = usePlatform();
  const value = answer?.value;
  const [pausedAt, setPausedAt] = useState(value);
  const mayGrow =
    isTyping && typeof value === 'number' && field.point && mayBeUnfinished(value, field.point);
  const isWaiting = Boolean(mayGrow) && pausedAt !== value;

  useEffect(
    () => (isWaiting ? clock.after(pauseMs, () => setPausedAt(value)) : undefined),
    [clock, isWaiting, value],
  );
  return { isWaiting, finding: isWaiting ? null : findingOf(field, answer) };
}
