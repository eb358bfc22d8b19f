import { shortestGapMin } from '../round-schedules/round-schedule';
import { problem, type FieldError } from './problem';

const mostNamed = 5;
const mostListed = 100;

function listing(code: string, opening: string, errors: FieldError[]) {
  const named = errors.slice(0, mostNamed).map(({ message }) => message);
  const rest = errors.length > mostNamed ? [`And ${errors.length - mostNamed} more.`] : [];
  return problem(400, code, [opening, ...named, ...rest].join(' '), {
    errors: errors.slice(0, mostListed),
  });
}

export const formInUse = (by: string) =>
  problem(409, 'form-in-use', `This form is used by ${by}. Edit it to make a new version instead.`);

export const pointsUnresolved = (errors: FieldError[]) =>
  listing('points-unresolved', 'Some numbers would have no point to record to.', errors);

export const pointNameInUse = (route: string) =>
  problem(
    409,
    'point-name-in-use',
    `The route "${route}" finds this point by its name. Change its form or remove the stop first.`,
    { field: 'name' },
  );

export const routeIsScheduled = () =>
  problem(409, 'route-is-scheduled', 'This route has a schedule. Delete the schedule first.');

export const ruleUnusable = (reason: string) =>
  problem(400, 'rule-unusable', reason, { field: 'rrule' });

export const ruleTooFrequent = () =>
  ruleUnusable(`Rounds must be at least ${shortestGapMin} minutes apart.`);

export const ruleNeverOccurs = () => ruleUnusable('This rule has no time to come.');

export const pauseEndsTooSoon = () =>
  problem(400, 'pause-ends-too-soon', 'The pause must end after it begins.', { field: 'until' });

export const roundFinished = (status: string) =>
  problem(409, 'round-finished', `This round has already been ${status}.`);

export const roundNotYoursToDiscard = () =>
  problem(403, 'round-not-yours', 'You can discard only a round that you started on demand.');

export const submissionIncomplete = (errors: FieldError[]) =>
  listing('submission-incomplete', 'The round cannot be submitted.', errors);

export const roundNotSubmitted = () =>
  problem(409, 'round-not-submitted', 'A round can be printed once it has been submitted.');
