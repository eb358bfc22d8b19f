import { findingOf } from '@icm/domain/forms/rules';
import { mayBeUnfinished } from '@icm/domain/round-run/typing';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../../session/context';
import type { OpenField } from './field-context';
import { useEntryValue } from './live-entry';

const pauseMs = 1200;

/**
 * The first digit of a healthy reading is often below its low limit. Flashing an alarm for it
 * would teach people to ignore red, so such a value is judged only after a pause in the typing.
 */
export function useVerdict({ field, entry }: OpenField, isTyping: boolean) {
  const { clock } = usePlatform();
  const { key, point } = field;
  const finding = useEntryValue(entry, ({ answers }) => findingOf(field, answers[key]));
  const growing = useEntryValue(entry, ({ answers }) => {
    const value = answers[key]?.value;
    return typeof value === 'number' && point && mayBeUnfinished(value, point) ? value : null;
  });
  const [pausedAt, setPausedAt] = useState(growing);
  // The card is used again at the next stop, where the same first digit deserves its pause too.
  if (pausedAt !== null && pausedAt !== growing) setPausedAt(null);
  const isWaiting = isTyping && growing !== null && pausedAt !== growing;

  useEffect(
    () => (isWaiting ? clock.after(pauseMs, () => setPausedAt(growing)) : undefined),
    [clock, isWaiting, growing],
  );
  return { isWaiting, finding: isWaiting ? null : finding };
}
