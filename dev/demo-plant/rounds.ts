import { listOf } from '@icm/domain/api/collection';
import { createFormTemplate } from '@icm/domain/forms/commands';
import type { FormTemplate } from '@icm/domain/forms/form-template';
import { correctReading, listRecentReadings } from '@icm/domain/readings/commands';
import { getReviewQueue, signOff } from '@icm/domain/review/commands';
import { createRoundSchedule } from '@icm/domain/round-schedules/commands';
import { rounds as roundRecords, type Round } from '@icm/domain/rounds/round';
import { closesAt } from '@icm/domain/rounds/timing';
import { createRoute } from '@icm/domain/routes/commands';
import { submitRound } from '@icm/domain/submissions/commands';
import { day, minute, toInstant } from '@icm/domain/time/durations';
import { randomUUID } from 'node:crypto';
import type { Person } from '../api-client';
import { photograph } from './photos';
import { chance, type DemoPlant, type Storyline } from './plant';
import { entryAt, type Visit } from './round-answers';
import { formPlans, routePlans, type RoutePlan } from './round-plans';

/** Less than the time for which rounds are made ahead. */
const planningInterval = 12 * day;
const timePerStop = 3 * minute;
const misreading = { tag: 'P102', misreadBy: 1 };

type Incident = { tag: string } & Pick<Visit, 'findsFault' | 'misreadBy'>;

function atIntervals(
  plant: DemoPlant,
  interval: number,
  event: (time: number) => Promise<unknown>,
) {
  for (let time = plant.end - day; time > plant.start; time -= interval) {
    plant.at(time, () => event(time));
  }
}

async function addRoute(
  plant: DemoPlant,
  plan: RoutePlan,
  forms: Map<string | null, FormTemplate>,
) {
  const stops = plant.machines.flatMap((machine) => {
    const form = plan.tags.test(machine.tag) && forms.get(machine.type);
    return form ? { id: randomUUID(), machine, form } : [];
  });
  const route = await plant.planner.call(createRoute, {
    name: plan.name,
    stops: stops.map(({ id, machine, form }) => ({
      id,
      asset_id: machine.id,
      form_template_id: form.id,
    })),
  });
  const leakPhotoId = await photograph(plant.operators[plan.walker], 'leak');

  function walk(round: Round, operator: Person, finish: number, incident?: Incident) {
    const entries = stops.map(({ id, machine, form }, index) => {
      const time = finish - (stops.length - index) * timePerStop;
      const visit = {
        machine,
        time,
        present: plant.end,
        leakPhotoId,
        ...(machine.tag === incident?.tag && incident),
      };
      return { stop_id: id, ...entryAt(form.fields, visit) };
    });
    plant.at(finish, () => operator.call(submitRound, { round_id: round.id, stops: entries }));
  }
  return { id: route.id, walk };
}

async function correctMisreading({ planner, machine }: DemoPlant) {
  const { id, points } = machine(misreading.tag);
  const { items } = await planner.call(listRecentReadings, { id });
  const reading = items.find(({ point_id }) => point_id === points[0]?.id);
  if (!reading?.id) throw new Error(`No round has read ${misreading.tag}.`);
  await planner.call(correctReading, {
    id: reading.id,
    value: Number((reading.value - misreading.misreadBy).toFixed(1)),
    reason: 'Misread in poor light. Alex went back and checked the gauge.',
  });
}

function keepToSchedule(
  plant: DemoPlant,
  plan: RoutePlan,
  route: Awaited<ReturnType<typeof addRoute>>,
) {
  const { planner, operators, start, end } = plant;
  const walker = operators[plan.walker];
  const settled = new Set<string>();

  /** A few are missed and a few are late. One whose window is open at the present is left to do. */
  function decideFate(round: Round) {
    const due = Date.parse(round.due_at);
    const luck = chance(plan.name, due);
    if (closesAt(round) >= end) return;
    if (plan === routePlans[0] && closesAt(round) >= end - day) {
      route.walk(round, walker, due + 35 * minute, misreading);
      plant.at(due + 55 * minute, () => correctMisreading(plant));
      return route.walk(round, operators[1], due + 70 * minute, { tag: 'P102', findsFault: true });
    }
    if (luck < 0.03) return;
    const setOut = luck < 0.08 ? closesAt(round) : due;
    route.walk(round, walker, setOut + Math.round(32 + 40 * luck) * minute);
  }

  async function takeUpNewRounds() {
    const query = { route_id: route.id, status: 'planned', limit: 1000 };
    const { items } = await planner.call(listOf(roundRecords), query);
    items.filter(({ id }) => !settled.has(id)).forEach(decideFate);
    items.forEach(({ id }) => settled.add(id));
  }

  plant.at(Math.max(start, end - (plan.addedDaysAgo ?? Infinity) * day), async () => {
    const { rrule, due_window_min, isLeftToClaim } = plan;
    const assignee_id = isLeftToClaim ? null : walker.id;
    await planner.call(createRoundSchedule, {
      route_id: route.id,
      rrule,
      due_window_min,
      assignee_id,
    });
    await takeUpNewRounds();
  });
  atIntervals(plant, planningInterval, takeUpNewRounds);
}

async function signOffOlder({ planner }: DemoPlant, time: number) {
  const { items } = await planner.call(getReviewQueue, {});
  const ids = items.filter((item) => item.submitted_at < toInstant(time - day)).map(({ id }) => id);
  if (ids.length > 0) await planner.call(signOff, { ids });
}

export const rounds: Storyline = async (plant) => {
  const forms = new Map<string | null, FormTemplate>();
  for (const { type, ...form } of formPlans) {
    forms.set(type, await plant.planner.call(createFormTemplate, form));
  }
  atIntervals(plant, planningInterval, () => plant.sweep('upkeep'));
  for (const plan of routePlans) keepToSchedule(plant, plan, await addRoute(plant, plan, forms));
  atIntervals(plant, 4 * day, (time) => signOffOlder(plant, time));
};
