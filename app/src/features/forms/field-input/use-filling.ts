import type { StopField } from '@icm/domain/forms/resolve';
import { findingOf } from '@icm/domain/forms/rules';
import {
  fieldAfter,
  obstaclesOf,
  shownFields,
  withAnswer,
  type DraftAnswer,
  type Obstacle,
} from '@icm/domain/round-run/entry';
import type { History } from '@icm/domain/round-run/quick';
import { afterKey, textOf, typedAnswer, type Key } from '@icm/domain/round-run/typing';
import { toInstant } from '@icm/domain/time/durations';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../../session/context';
import { useUnits } from '../../../session/hooks';
import { groupingMark } from '../../../ui/inputs/number-box';
import { useIsShort } from '../../../ui/room';
import { lastAnswerTo } from './last-answer';
import { useEntryValue, type LiveEntry } from './live-entry';

interface Form {
  /** When this changes, the cursor starts afresh. */
  id: string;
  fields: readonly StopField[];
  entry: LiveEntry;
  history?: History;
  /** Takes the focus only once a field is tapped, for a form beside other inputs. */
  waitsForTap?: boolean;
  /** Next was pressed at the end, and nothing is missing. */
  onDone: () => unknown;
}

interface Cursor {
  formId: string;
  key: string | undefined;
  /** The keypad has made way for a comment or a note. */
  isWriting?: boolean;
  /** The fields whose errors show. None does before the operator has tried to go on. */
  flagged: string[];
}

/** A blank can wait for the end of the form. A doubtful value is best settled at its gauge. */
const isUrgent = ({ reason }: Obstacle) => reason !== 'required';

function firstCursor({ id, fields, entry, waitsForTap }: Form): Cursor {
  if (waitsForTap) return { formId: id, key: undefined, flagged: [] };
  const flagged = obstaclesOf(fields, entry.get())
    .filter(isUrgent)
    .map(({ key }) => key);
  return { formId: id, key: flagged[0] ?? fieldAfter(fields, entry.get())?.key, flagged };
}

const sameListOf = weakMapMemoize((...fields: StopField[]) => fields);

/** Which field of a form is being answered, and what each key and tap does to the entry. */
export function useFilling(form: Form) {
  const { id, fields, entry, history, onDone } = form;
  const [session, unitOf, isShort] = [useSession(), useUnits(), useIsShort()];
  const [cursor, setCursor] = useState(() => firstCursor(form));
  if (cursor.formId !== id) setCursor(firstCursor(form));

  const shown = useEntryValue(entry, (current) => sameListOf(...shownFields(fields, current)));
  const active = shown.find(({ key }) => key === cursor.key);
  const unitFor = ({ point }: StopField) => unitOf(point?.unit ?? '');

  function focus({ key }: StopField, isWriting = false) {
    if (key !== cursor.key || isWriting !== Boolean(cursor.isWriting))
      setCursor({ ...cursor, key, isWriting });
  }

  /** `into` is for an answer that may come when another form is open. */
  function answer({ key }: StopField, given: DraftAnswer, into = entry) {
    const fresh = {
      ...given,
      entered_at: toInstant(session.link.stamp()),
      carried_from: undefined,
    };
    into.change((before) => withAnswer(before, key, fresh));
  }

  function type(field: StopField, text: string, mark: string | null = groupingMark) {
    const last = lastAnswerTo(session, field, history)?.value;
    const context = { unit: unitFor(field), groupingMark: mark };
    answer(
      field,
      typedAnswer(field, text, typeof last === 'number' ? { ...context, last } : context),
    );
    focus(field);
  }

  function pick(field: StopField, value: string | boolean | null) {
    answer(field, { value });
    const isSettled = value !== null && !findingOf(field, { value });
    focus((isSettled && fieldAfter(fields, entry.get(), field.key)) || field);
  }

  /** Points to the first obstacle that matters now, and tells whether there was one. */
  function stopAt(matters: (obstacle: Obstacle) => boolean) {
    const found = obstaclesOf(fields, entry.get()).filter(matters);
    const [first] = found;
    if (!first) return false;
    // In a short window the keypad would hide what is being asked for.
    const isWriting = isShort && ['comment', 'doubt'].includes(first.reason);
    if (isWriting) Keyboard.dismiss();
    setCursor({ formId: id, key: first.key, isWriting, flagged: found.map(({ key }) => key) });
    return true;
  }

  function next() {
    if (cursor.isWriting) Keyboard.dismiss();
    if (stopAt((obstacle) => obstacle.key === active?.key && isUrgent(obstacle))) return;
    const following = fieldAfter(fields, entry.get(), active?.key);
    if (following) return focus(following);
    return stopAt(() => true) || onDone();
  }

  function press(key: Key) {
    if (!active) return;
    const before = entry.get().answers[active.key];
    type(active, afterKey(before?.carried_from ? '' : textOf(before, unitFor(active)), key));
  }

  // These never change, so that the keypad is drawn once.
  const [actions] = useState({
    focus: useLatestCallback(focus),
    answer: useLatestCallback(answer),
    type: useLatestCallback(type),
    pick: useLatestCallback(pick),
    next: useLatestCallback(next),
    press: useLatestCallback(press),
    comment: useLatestCallback(({ key }: StopField, comment: string) =>
      entry.change((before) => withAnswer(before, key, { comment })),
    ),
  });

  return {
    form,
    shown,
    active,
    actions,
    flagged: cursor.flagged,
    wantsKeypad: active?.kind === 'number' && !cursor.isWriting,
    stopAtUrgent: () => stopAt(isUrgent),
  };
}

export type Filling = ReturnType<typeof useFilling>;
