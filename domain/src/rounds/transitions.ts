import { planners, type Role } from '../api/access';
import type { PlannedStop } from './plan';
import { untouchedRound, type Round } from './round';
import { isFinished } from './timing';

// Each gives the fields that an action changes. The server stores them, and the app shows them
// while the action waits in the outbox.

export interface Actor {
  userId: string;
  /** When they acted. */
  now: string;
}

export const isFreeFor = ({ assignee_id }: Round, userId: string) =>
  assignee_id === null || assignee_id === userId;

/** Operators work their own rounds and unassigned ones. */
export const mayWork = (round: Round, user: { id: string; role: Role }) =>
  isFreeFor(round, user.id) || planners.includes(user.role);

export function claiming(round: Round, { userId }: Actor): Partial<Round> {
  return round.assignee_id || isFinished(round) ? {} : { assignee_id: userId, adjusted: true };
}

export function starting(round: Round, plan: PlannedStop[] | null, actor: Actor): Partial<Round> {
  if (round.started_at || isFinished(round)) return {};
  const status = round.status === 'missed' ? 'missed' : 'in_progress';
  return { ...claiming(round, actor), status, started_at: actor.now, plan };
}

export const startingOnDemand = ({ userId, now }: Actor) => ({
  ...untouchedRound,
  status: 'in_progress' as const,
  due_at: now,
  started_at: now,
  assignee_id: userId,
});

/** A missed round that is given a new time is open again. */
export function moving(round: Round, { due_at }: { due_at?: string }): Partial<Round> {
  const reopens = round.status === 'missed' && due_at !== undefined && due_at !== round.due_at;
  const open = round.started_at ? 'in_progress' : 'planned';
  return { adjusted: true, status: reopens ? open : round.status };
}

export function cancelling(round: Round, reason: string | null, { now }: Actor): Partial<Round> {
  return isFinished(round) ? {} : { status: 'cancelled', cancelled_at: now, cancel_reason: reason };
}
