import { alerts } from '@icm/domain/alerts/alert';
import { listOf } from '@icm/domain/api/collection';
import { parts, type Part } from '@icm/domain/parts/part';
import { createProgram, generateOrders } from '@icm/domain/programs/commands';
import { day, hour, toInstant } from '@icm/domain/time/durations';
import { siteDateOf } from '@icm/domain/time/site-time';
import {
  addWorkNote,
  closeWorkOrder,
  createWorkOrder,
  tickStep,
  updateWorkOrder,
} from '@icm/domain/work-orders/commands';
import { createOrderFromAlert } from '@icm/domain/work-orders/from-alert';
import { dueOn } from '@icm/domain/work-orders/rules';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import type { Person } from '../api-client';
import { failures, repairs, routines, type Job, type Repair } from './maintenance-jobs';
import { photograph } from './photos';
import { chance, type DemoPlant, type Storyline } from './plant';
import { hoursOf, keepRunHours } from './run-hours';

type Plant = DemoPlant & { catalogue: Part[] };

const partsFor = ({ catalogue }: Plant, { uses = {} }: Job) =>
  catalogue.flatMap(({ id, name, part_number }) => {
    const qty = uses[part_number ?? ''];
    return qty ? { part_id: id, part: name, qty } : [];
  });

const operatorFor = ({ operators }: Plant, ...keys: (string | number)[]) =>
  operators[Math.floor(chance(...keys) * operators.length)] ?? operators[0];

const dueAt = ({ site }: Plant, time: number) =>
  dueOn(siteDateOf(time, site.timezone), site.timezone);

async function tick(operator: Person, { id, steps }: WorkOrder, count = steps.length) {
  for (const step of steps.slice(0, count)) await operator.call(tickStep, { id, step_id: step.id });
}

async function addPrograms(plant: Plant) {
  for (const routine of routines) {
    for (const { id, tag } of plant.machines.filter((machine) => routine.tags.test(machine.tag))) {
      const { interval_days = 40, interval_hours } = routine;
      const elapsed = chance(tag, routine.title);
      await plant.planner.call(createProgram, {
        ...routine,
        asset_id: id,
        parts: partsFor(plant, routine),
        lead_days: interval_hours ? null : 2,
        assignee_id: operatorFor(plant, tag).id,
        last_done_at: toInstant(plant.start - elapsed * interval_days * day),
        last_done_hours: interval_hours && hoursOf(tag, 0) - Math.round(elapsed * interval_hours),
      });
    }
  }
}

/** Most preventive work is done by its due date, and some is days late. */
function doPreventiveWork(plant: Plant) {
  const { planner, operators, start, end, at } = plant;
  const seen = new Set<string>();
  async function takeUp(time: number) {
    await planner.call(generateOrders, {});
    const { items } = await planner.call(listOf(workOrders), {
      kind: 'preventive',
      status: 'assigned',
    });
    for (const order of items.filter(({ id }) => !seen.has(id))) {
      seen.add(order.id);
      const operator = operators.find(({ id }) => id === order.assignee_id) ?? planner;
      const luck = chance(order.number ?? 0);
      const lateness = luck < 0.25 ? 5 * day : -(8 + 6 * luck) * hour;
      at(Math.max(time + hour, Date.parse(order.due_at ?? '') + lateness), async () => {
        await tick(operator, order);
        await operator.call(closeWorkOrder, { id: order.id });
      });
    }
  }
  for (let time = start; time < end; time += day) at(time, () => takeUp(time));
}

async function report(plant: Plant, tag: string, { title, symptom, picture }: Repair) {
  const operator = operatorFor(plant, tag, title);
  return operator.call(createWorkOrder, {
    asset_id: plant.machine(tag).id,
    title,
    description: symptom,
    priority: (plant.machine(tag).criticality ?? 0) >= 4 ? 'high' : 'medium',
    photo_ids: picture && [await photograph(operator, picture)],
  });
}

const plan = (
  plant: Plant,
  { id }: WorkOrder,
  repair: Repair,
  operator: Person | null,
  due: number,
) =>
  plant.planner.call(updateWorkOrder, {
    id,
    assignee_id: operator?.id,
    due_at: dueAt(plant, due),
    estimated_min: repair.estimated_min,
    steps: repair.steps.map((text) => ({ text })),
    parts: partsFor(plant, repair),
  });

function repairFailures(plant: Plant) {
  for (const [daysAgo, tag, name] of failures) {
    const [time, repair, operator] = [
      plant.end - daysAgo * day,
      repairs[name],
      operatorFor(plant, daysAgo),
    ];
    plant.at(time, async () => {
      const order = await plan(
        plant,
        await report(plant, tag, repair),
        repair,
        operator,
        time + day,
      );
      const downtime_min = repair.estimated_min + 15 * Math.round(16 * chance(daysAgo, tag));
      plant.at(time + (downtime_min / 60) * hour, async () => {
        await tick(operator, order);
        const { failure_mode, finding: note } = repair;
        await operator.call(closeWorkOrder, { id: order.id, downtime_min, failure_mode, note });
      });
    });
  }
}

/** A repair for each operator, one for nobody yet, and requests that wait for the planner. */
function leaveWorkInHand(plant: Plant) {
  const { at, end } = plant;
  const [alex, priya, tomas] = plant.operators;
  const raise = async (tag: string, repair: Repair, operator: Person | null, inDays: number) =>
    plan(plant, await report(plant, tag, repair), repair, operator, end + inDays * day);

  at(end - 2 * day, async () => {
    await raise('B301', repairs.belt, priya, 0);
    await raise('DP411', repairs.diaphragm, tomas, 0);
    await raise('M601', repairs.blockage, null, 1);
    await raise('P505', repairs.bearing, priya, 3);
    const order = await raise('P102', repairs.seal, alex, 0);
    at(end - hour, async () => {
      await tick(alex, order, 2);
      const text = 'The suction valve passes a little. I have left the drain open.';
      await alex.call(addWorkNote, { work_order_id: order.id, text });
    });
  });
  at(end - 19 * hour, () => report(plant, 'SC601', repairs.blockage));
  at(end - 5 * hour, () => report(plant, 'P502', repairs.seal));
  at(end - 1.5 * hour, () => report(plant, 'B302', repairs.belt));
}

/** The sensors have been warning of a blinded screen for some hours. */
async function answerAlert(plant: Plant) {
  const { planner, operators, machine, end } = plant;
  const { items } = await planner.call(listOf(alerts), { asset_id: machine('S102').id });
  const alert = items.findLast(({ cleared_at }) => cleared_at === null);
  if (!alert) return;
  const order = await planner.call(createOrderFromAlert, { id: alert.id });
  await plan(plant, order, repairs.blockage, operators[0], end);
}

export const maintenance: Storyline = async (demo) => {
  const plant = { ...demo, catalogue: (await demo.planner.call(listOf(parts), {})).items };
  await keepRunHours(plant);
  await addPrograms(plant);
  doPreventiveWork(plant);
  repairFailures(plant);
  leaveWorkInHand(plant);
  plant.at(plant.end - hour / 4, () => answerAlert(plant));
};
