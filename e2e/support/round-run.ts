import { expect } from '@playwright/test';
import { dialog, fill, press } from './actions';

export const card = (page, label) => page.getByRole('group', { name: label, exact: true });

export const atStop = (page, name) =>
  expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();

const keyNames = { '-': 'Minus', '.': 'Decimal point' };

export async function keyIn(page, number) {
  for (const key of String(number)) await press(page, keyNames[key] ?? key);
}

/** Enters each number on the keypad, with Next after it. */
export async function read(page, ...numbers) {
  for (const number of numbers) {
    await keyIn(page, number);
    await press(page, 'Next');
  }
}

export async function typeTag(page, tag) {
  await fill(dialog(page), { Tag: tag });
  await press(page, 'Confirm tag');
}

export async function openCamera(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Take photo'),
  ]);
  return chooser;
}

const measured = {
  pressure: { name: 'Discharge pressure', unit: 'bar', high_warn: 6, high_alarm: 7 },
  temp: { name: 'Bearing temperature', unit: '°C', high_warn: 60, high_alarm: 80 },
  current: { name: 'Motor current', unit: 'A', low_alarm: 10, high_warn: 30, high_alarm: 35 },
};

export function numberField(key, more = {}) {
  const { name } = measured[key];
  return { key, label: name, kind: 'number', required: true, point_name: name, ...more };
}

/** Pumps P101, P102 and so on, with three points each, on a round that is due at 08:00. */
export async function addPumpRound(plant, pumps, fields) {
  const form = await plant.planner.post('/api/form-templates', { name: 'Pump check', fields });
  const [stops, points] = [[], []];
  for (let number = 101; number <= 100 + pumps; number++) {
    const { id: asset_id } = await plant.addAsset({ name: `Pump P-${number}`, tag: `P${number}` });
    const own = {};
    for (const [key, point] of Object.entries(measured))
      own[key] = await plant.addPoint({ asset_id, ...point });
    points.push(own);
    stops.push({ asset_id, form_template_id: form.id });
  }
  const route = await plant.planner.post('/api/routes', { name: 'Intake and screens', stops });
  const schedule = (rrule, assignee_id) =>
    plant.planner.post('/api/round-schedules', {
      route_id: route.id,
      rrule,
      due_window_min: 60,
      assignee_id,
    });
  await schedule('FREQ=DAILY;BYHOUR=8', plant.operator.id);
  const [round] = await plant.planner.list('/api/rounds');
  const submissions = () => plant.planner.list('/api/submissions');
  return { route, round, points, schedule, submissions };
}

/** A key press shows before it is on disk. This waits for an entry with this in its JSON. */
export const untilSaved = (page, part) =>
  expect
    .poll(() =>
      page.evaluate(async () => {
        const result = (request) =>
          new Promise<IDBDatabase>((done) => (request.onsuccess = () => done(request.result)));
        const entries = IDBKeyRange.bound(['round-entries'], ['round-entries', []]);
        const saved = [];
        for (const { name } of await indexedDB.databases()) {
          const db = await result(indexedDB.open(name));
          saved.push(
            await result(db.transaction('entries').objectStore('entries').getAll(entries)),
          );
          db.close();
        }
        return saved
          .flat()
          .map(({ value }) => value)
          .join();
      }),
    )
    .toContain(part);
