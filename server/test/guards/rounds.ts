import { reading, writing } from '../support/guard-lists';
import { addRound } from '../support/rounds';

export const lowestRank = {
  ...reading('/api/form-templates', 'operator'),
  ...writing('/api/form-templates', 'planner'),
  ...reading('/api/form-versions', 'operator'),
  ...reading('/api/routes', 'operator'),
  ...writing('/api/routes', 'planner'),
  ...reading('/api/round-schedules', 'operator'),
  ...writing('/api/round-schedules', 'planner'),
  'GET /api/round-schedules/preview': 'planner',
  'POST /api/round-schedules/:id/pause': 'planner',
  'POST /api/round-schedules/:id/resume': 'planner',
  ...reading('/api/rounds', 'operator'),
  'POST /api/rounds': 'operator',
  'PATCH /api/rounds/:id': 'planner',
  'POST /api/rounds/:id/start': 'operator',
  'POST /api/rounds/:id/claim': 'operator',
  'POST /api/rounds/:id/discard': 'operator',
  'POST /api/rounds/:id/cancel': 'planner',
  'POST /api/rounds/:round_id/submissions': 'operator',
  'GET /api/rounds/:id/pdf': 'operator',
  'POST /api/readings': 'operator',
  ...reading('/api/submissions', 'operator'),
  'GET /api/submissions/:id/round': 'operator',
  'POST /api/submissions/sign-off': 'planner',
  'GET /api/review-queue': 'planner',
};

export const validInput = {
  'POST /api/round-schedules/:id/pause': { reason: 'Shutdown' },
  'POST /api/rounds/:id/cancel': { reason: 'Shutdown' },
  'POST /api/rounds/:round_id/submissions': { stops: [] },
};

export async function samples(plant) {
  const { form, route, schedule, round, path, answering } = await addRound(plant);
  const submission = await plant.operator.post(
    `${path}/submissions`,
    answering({ temp: { value: 50 } }),
  );
  return {
    '/api/form-templates': form.id,
    '/api/form-versions': (await plant.operator.list('/api/form-versions'))[0].id,
    '/api/routes': route.id,
    '/api/round-schedules': schedule.id,
    '/api/rounds': round.id,
    '/api/submissions': submission.id,
  };
}
