import { describe, expect, test } from 'vitest';
import { formFieldSchema } from '../src/forms/field';
import { visibleFields } from '../src/forms/rules';
import { statusOf, stepAfter, submissionOf } from '../src/round-run/draft';
import {
  emptyEntry,
  fieldAfter,
  obstaclesOf,
  shownFields,
  withAnswer,
} from '../src/round-run/entry';
import { openedIn } from '../src/round-run/quick';
import {
  afterKey,
  isPlausible,
  mayBeUnfinished,
  textOf,
  typedAnswer,
} from '../src/round-run/typing';
import { displayUnit } from '../src/units/units';

const limits = { low_alarm: null, low_warn: null, high_warn: 60, high_alarm: 80 };
const field = (key, kind, more = {}) => ({
  ...formFieldSchema.parse({ key, label: key, kind, ...more }),
  point: kind === 'number' ? { id: key, unit: '°C', ...limits, ...more.limits } : null,
});
const [a, b, c] = [
  field('a', 'number', { required: true }),
  field('b', 'number'),
  field('c', 'number'),
];

function typed(text, target = a, system = 'metric', entry = emptyEntry) {
  const context = { unit: displayUnit('°C', system), groupingMark: ',' };
  return withAnswer(entry, target.key, typedAnswer(target, text, context));
}
const reasons = (entry, fields = [a]) => obstaclesOf(fields, entry).map(({ reason }) => reason);
const keysShown = (fields, entry) => shownFields(fields, entry).map(({ key }) => key);
const step = (entry, fields = [a], index = 0) => ({ index, entry, stop: { fields, planned: {} } });

describe('typing a number', () => {
  test.each([
    [['sign', '1', '8', '.', '5'], '-18.5'],
    [['1', '8', 'sign', 'sign'], '18'],
    [['.', '5', '.', '2'], '0.52'],
    [['4', '2', 'delete', '7'], '47'],
    [['4', '2', 'clear'], ''],
  ])('the keys %j make "%s"', (keys, text) => expect(keys.reduce(afterKey, '')).toBe(text));

  test.each([
    ['12,5', 12.5],
    ['−18.5', -18.5],
    ['0', 0],
  ])('%s is an answer', (text, value) => {
    expect([typed(text).answers.a.value, reasons(typed(text))]).toEqual([value, []]);
  });

  test.each(['12abc', '0x10', '1,.2', '-', '1,250'])(
    '%s holds up even an optional field',
    (text) => {
      expect(reasons(typed(text, b), [b])).toEqual(['invalid']);
    },
  );

  test('a value at a limit needs a comment of three characters, which a new value keeps', () => {
    expect(reasons(withAnswer(typed('80'), 'a', { comment: 'ok ' }))).toEqual(['comment']);
    const retyped = typed('85', a, 'metric', withAnswer(typed('80'), 'a', { comment: 'Hot' }));
    expect([retyped.answers.a.comment, reasons(retyped)]).toEqual(['Hot', []]);
  });

  test("it is stored in the point's unit, and a shown limit as exactly that limit", () => {
    expect(typed('185', a, 'imperial').answers.a.value).toBe(85);
    const tight = field('a', 'number', { limits: { high_alarm: 80.7 } });
    expect(typed('177.26', tight, 'imperial').answers.a.value).toBe(80.7);
  });

  test('changing units in the middle of a round converts what was typed', () => {
    expect(textOf(typed('185', a, 'imperial').answers.a, displayUnit('°C', 'metric'))).toBe('85');
  });

  test.each([
    [185, limits, 54, true],
    [850, limits, 54, false],
    [72, { low_warn: 6.5, high_warn: 8.5 }, undefined, false],
    [0.72, { low_warn: 6.5, high_warn: 8.5 }, undefined, false],
    [52_500, {}, 5000, false],
    [52_500, {}, undefined, true],
  ])('whether %d is plausible within %j after %s', (value, set, last, expected) => {
    expect(isPlausible(value, set, last)).toBe(expected);
  });

  test('only a value that more digits could mend waits to be judged', () => {
    const band = { ...limits, low_alarm: 20 };
    expect([7, 85, -7].map((value) => mayBeUnfinished(value, band))).toEqual([true, false, false]);
  });
});

describe('Quick', () => {
  const at = '2027-01-07T13:00:00.000Z';
  const quick = (fields, values, entry = emptyEntry) => {
    const history = Object.entries(values).map(([key, value]) => [key, { value, at }]);
    return openedIn('quick', entry, fields, Object.fromEntries(history));
  };

  test('shows required and out-of-limit fields blank, and carries the rest with their time', () => {
    const entry = quick([a, b, c], { a: 40, b: 85, c: 50 });
    expect(keysShown([a, b, c], entry)).toEqual(['a', 'b']);
    expect(entry.answers).toEqual({ c: { value: 50, carried_from: at } });
  });

  test('opens as Fill with no history', () => {
    expect(keysShown([a, b, c], quick([a, b, c], {}))).toEqual(['a', 'b', 'c']);
  });

  test('carries no photo, abnormal answer or withdrawn option', () => {
    const fields = [
      field('photo', 'photo'),
      field('leak', 'checkbox', { abnormal: [true] }),
      field('oil', 'choice', { options: ['Full'] }),
    ];
    const entry = quick(fields, { photo: ['id'], leak: true, oil: 'Half' });
    expect([entry.answers, keysShown(fields, entry)]).toEqual([{}, ['leak']]);
  });

  test('still asks the follow-up to a fresh answer', () => {
    const fields = [a, field('why', 'text', { shown_when: { key: 'a', test: 'abnormal' } })];
    const entry = typed('85', a, 'metric', quick(fields, { a: 40, why: 'Old news' }));
    expect([keysShown(fields, entry), entry.answers.why]).toEqual([['a', 'why'], undefined]);
  });

  test('never overwrites what was typed', () => {
    expect(quick([a, c], { c: 50 }, typed('41', c)).answers.c.value).toBe(41);
  });

  const passedOver = [
    ['skipped', { skip_reason: 'Unsafe' }],
    ['not_running', { not_running: true }],
  ];

  test.each(passedOver)('a %s stop sends what was typed and nothing prefilled', (status, mark) => {
    const entry = typed('55', b, 'metric', quick([a, b, c], { c: 50 }));
    const passed = step({ ...entry, ...mark }, [a, b, c]);
    expect(statusOf(passed)).toBe(status);
    expect(submissionOf({ round: {}, stops: [] }, [passed]).stops[0].answers).toEqual({
      b: { value: 55, point_id: 'b', limits },
    });
  });

  test.each(passedOver)('a %s stop keeps a typed follow-up to a prefilled answer', (_, mark) => {
    const shown_when = { key: 'running', test: 'is', value: true };
    const followUp = field('temp', 'number', { required: true, shown_when });
    const fields = [field('running', 'checkbox'), followUp];
    const entry = typed('55', followUp, 'metric', quick(fields, { running: true }));
    const passed = step({ ...entry, ...mark }, fields);
    const [sent] = submissionOf({ round: {}, stops: [] }, [passed]).stops;
    expect(visibleFields(fields, sent)).toContain(followUp);
  });
});

test('a required value can be cleared once its machine is marked as not running', () => {
  expect(statusOf(step({ ...typed(''), not_running: true }))).toBe('not_running');
});

test('Next passes over optional notes and photos, but not a question', () => {
  const fields = [a, field('note', 'text'), field('leak', 'checkbox'), field('photo', 'photo')];
  expect(fieldAfter(fields, emptyEntry, 'a').key).toBe('leak');
  expect(fieldAfter(fields, emptyEntry, 'leak')).toBeUndefined();
});

test('after the last stop the round returns to one that was jumped over', () => {
  const steps = [typed('50'), emptyEntry, typed('50')].map((entry, index) =>
    step(entry, [a], index),
  );
  expect([stepAfter(steps, 2), stepAfter(steps, 1)]).toEqual([steps[1], undefined]);
});

test('a stop with no required field still has to be visited', () => {
  const statuses = [emptyEntry, { ...emptyEntry, is_passed: true }].map((entry) =>
    statusOf(step(entry, [b])),
  );
  expect(statuses).toEqual(['to_do', 'done']);
});
