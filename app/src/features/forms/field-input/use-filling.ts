import type { StopField } from '@icm/domain/forms/resolve';
import { findingOf } from '@icm/domain/forms/rules';
import {
  fieldAfter,
  obstaclesOf,
  shownFields,
  withAnswer,
  type DraftAnswer,
  type DraftEntry,
  type Obstacle,
} from '@icm/domain/round-run/entry';
import type { History } from '@icm/domain/round-run/quick';
import { afterKey, textOf, typedAnswer, type Key } from '@icm/domain/round-run/typing';
import { toInstant } from '@icm/domain/time/durations';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../../session/context';
import { useUnits } from '../../../session/hooks';
import { groupingMark } from '../../../ui/inputs/number-box';
import { lastAnswerTo } from './last-answer';

interface Form {
  /** When this changes, the cursor starts afresh. */
  id: string;
  fields: readonly StopField[];
  entry: DraftEntry;
  history?: History;
  /** Takes the focus only once a field is tapped, for a form beside other inputs. */
  waitsForTap?: boolean;
  onChange: (change: (entry: DraftEntry) => DraftEntry) => void;
  /** Next was pressed at the end, and nothing is missing. */
  onDone: () => unknown;
}

interface Cursor {
  formId: string;
  key: string | undefined;
  /** The device's own keyboard is in use, for a comment or a note. */
  isWriting?: boolean;
  /** The fields whose errors show. None does before the operator has tried to go on. */
  flagged: string[];
}

/** A blank can wait for the end of the form. A doubtful value is best settled at its gauge. */
const isUrgent = ({ reason }: Obstacle) => reason !== 'required';

function firstCursor({ id, fields, entry, waitsForTap }: Form): Cursor {
  if (waitsForTap) return { formId: id, key: undefined, flagged: [] };
  const flagged = obstaclesOf(fields, entry)
    .filter(isUrgent)
    .map(({ key }) => key);
  return { formId: id, key: flagged[0] ?? fieldAfter(fields, entry)?.key, flagged };
}

/** Which field of a form is being answered, and what each key and tap does to the entry. */
export function useFilling(form: Form) {
  const { id, fields, entry, history, onChange, onDone } = form;
  const [session, unitOf] = [useSession(), useUnits()];
  const [cursor, setCursor] = useState(() => firstCursor(form));
  if (cursor.formId !== id) setCursor(firstCursor(form));

  const shown = shownFields(fields, entry);
  const active = shown.find(({ key }) => key === cursor.key);
  const obstacles = obstaclesOf(fields, entry);
  const unitFor = ({ point }: StopField) => unitOf(point?.unit ?? '');

  function focus({ key }: StopField, isWriting = false) {
    if (key !== cursor.key || isWriting !== Boolean(cursor.isWriting))
      setCursor({ ...cursor, key, isWriting });
  }

  function answer({ key }: StopField, given: DraftAnswer) {
    const fresh = {
      ...given,
      entered_at: toInstant(session.link.stamp()),
      carried_from: undefined,
    };
    onChange((before) => withAnswer(before, key, fresh));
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
    const following = fieldAfter(fields, withAnswer(entry, field.key, { value }), field.key);
    focus((isSettled && following) || field);
  }

  /** Points to the first of these obstacles, and tells whether there was one. */
  function stopAt(found: Obstacle[]) {
    const flagged = found.map(({ key }) => key);
    if (flagged.length > 0) setCursor({ formId: id, key: flagged[0], flagged });
    return flagged.length > 0;
  }

  function next() {
    if (cursor.isWriting) Keyboard.dismiss();
    if (stopAt(obstacles.filter((one) => one.key === active?.key && isUrgent(one)))) return;
    const following = fieldAfter(fields, entry, active?.key);
    if (following) return focus(following);
    return stopAt(obstacles) || onDone();
  }

  function press(key: Key) {
    if (!active) return;
    const before = entry.answers[active.key];
    type(active, afterKey(before?.carried_from ? '' : textOf(before, unitFor(active)), key));
  }

  // These never change, so that a key press draws only its own field again.
  const [actions] = useState({
    focus: useLatestCallback(focus),
    answer: useLatestCallback(answer),
    type: useLatestCallback(type),
    pick: useLatestCallback(pick),
    next: useLatestCallback(next),
    press: useLatestCallback(press),
    comment: useLatestCallback(({ key }: StopField, comment: string) =>
      onChange((before) => withAnswer(before, key, { comment })),
    ),
  });

  return {
    id,
    entry,
    history,
    shown,
    active,
    actions,
    /** Answers this form, whichever is open by then. */
    pinnedActions: { ...actions, answer },
    wantsKeypad: active?.kind === 'number' && !cursor.isWriting,
    errors: obstacles.filter(({ key }) => cursor.flagged.includes(key)),
    stopAtUrgent: () => stopAt(obstacles.filter(isUrgent)),
  };
}

export type Filling = ReturnType<typeof useFilling>;

/** What every kind of input takes. */
export interface FieldProps {
  field: StopField;
  answer: DraftAnswer | undefined;
  actions: Filling['actions'];
}
