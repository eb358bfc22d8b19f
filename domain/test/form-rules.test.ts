import { describe, expect, test } from 'vitest';
import { createFormTemplate } from '../src/forms/commands';
import { formFieldSchema } from '../src/forms/field';
import { blockersOf, visibleFields } from '../src/forms/rules';

const limits = { low_alarm: 0, low_warn: null, high_warn: 60, high_alarm: 80 };
const field = (key, kind, more = {}, point = null) => ({
  ...formFieldSchema.parse({ key, label: key, kind, ...more }),
  point,
});
const entered = (values, more = {}) => ({
  answers: Object.fromEntries(Object.keys(values).map((key) => [key, { value: values[key] }])),
  ...more,
});
const reasons = (fields, entry) =>
  blockersOf(fields, entry).map(({ key, reason }) => `${key} ${reason}`);

describe('what blocks Submit', () => {
  test('0 and "No" are answers, and blanks are not', () => {
    const fields = ['number', 'checkbox', 'text', 'photo'].map((kind) =>
      field(kind, kind, { required: true }),
    );
    expect(reasons(fields, entered({ number: 0, checkbox: false, text: ' ', photo: [] }))).toEqual([
      'text required',
      'photo required',
    ]);
  });

  test('an answer must be of its kind', () => {
    const fields = [
      field('oil', 'choice', { options: ['Full'] }),
      field('leak', 'checkbox'),
      field('seal', 'photo'),
    ];
    expect(reasons(fields, entered({ oil: 'Empty', leak: 'yes', seal: 3 }))).toEqual([
      'oil invalid',
      'leak invalid',
      'seal invalid',
    ]);
  });

  test('a breach or an abnormal answer needs a comment, even at a skipped stop', () => {
    const fields = [
      field('temp', 'number', {}, limits),
      field('guard', 'checkbox', { abnormal: [false] }),
    ];
    expect(
      reasons(fields, entered({ temp: 0, guard: false }, { skip_reason: 'Called away' })),
    ).toEqual(['temp comment', 'guard comment']);
    const answers = {
      temp: { value: 80, comment: 'ok ' },
      guard: { value: false, comment: 'Off' },
    };
    expect(reasons(fields, { answers })).toEqual(['temp comment']);
  });

  test('a carried value does not answer a required field, and a photo never carries', () => {
    const fields = [field('temp', 'number', { required: true }), field('seal', 'photo')];
    const carried_from = '2027-01-07T08:00:00.000Z';
    const answers = { temp: { value: 50, carried_from }, seal: { value: ['photo'], carried_from } };
    expect(reasons(fields, { answers })).toEqual(['temp required', 'seal invalid']);
  });
});

describe('which fields are shown', () => {
  const fields = [
    field('temp', 'number', {}, limits),
    field('noise', 'text', { shown_when: { key: 'temp', test: 'abnormal' } }),
    field('leak', 'checkbox', { asked_when_stopped: true }),
    field('where', 'text', {
      required: true,
      shown_when: { key: 'leak', test: 'is', value: true },
    }),
    field('photo', 'photo', { shown_when: { key: 'where', test: 'answered' } }),
  ];
  const shown = (values, more?) =>
    visibleFields(fields, entered(values, more)).map(({ key }) => key);

  test('a field appears when its condition holds', () => {
    expect(shown({ temp: 59 })).toEqual(['temp', 'leak']);
    expect(shown({ temp: 60, leak: true, where: 'Gland' })).toEqual([
      'temp',
      'noise',
      'leak',
      'where',
      'photo',
    ]);
  });

  test('a hidden field is not required, and what was typed in it reveals nothing', () => {
    expect(shown({ leak: false, where: 'Gland' })).toEqual(['temp', 'leak']);
    expect(reasons(fields, entered({ leak: false }))).toEqual([]);
    expect(reasons(fields, entered({ leak: true }))).toEqual(['where required']);
  });

  test('"not running" leaves the fields that are asked regardless, and their follow-ups', () => {
    expect(shown({ leak: true }, { not_running: true })).toEqual(['leak', 'where']);
  });

  test('"not running" keeps a value that was typed, and a breach still needs its comment', () => {
    expect(shown({ temp: 85 }, { not_running: true })).toEqual(['temp', 'noise', 'leak']);
    expect(reasons(fields, entered({ temp: 85 }, { not_running: true }))).toEqual(['temp comment']);
  });
});

test.each([
  ['key', { key: 'first' }],
  ['key', { key: 'constructor' }],
  ['options', { kind: 'choice' }],
  ['options', { kind: 'choice', options: ['Low', 'Low'] }],
  ['abnormal', { kind: 'choice', options: ['Full'], abnormal: ['Low'] }],
  ['point_id', { point_name: 'Flow' }],
  ['shown_when', { shown_when: { key: 'second', test: 'answered' } }],
  ['shown_when', { shown_when: { key: 'first', test: 'is', value: 'Low' } }],
  ['shown_when', { shown_when: { key: 'first', test: 'abnormal' } }],
])('a form is refused at %s for %j', (property, fault) => {
  const fields = [field('first', 'checkbox'), { ...field('second', 'text'), ...fault }];
  const { error } = createFormTemplate.input.safeParse({ name: 'Pump check', fields });
  expect(error.issues.map(({ path }) => path)).toEqual([['fields', 1, property]]);
});
