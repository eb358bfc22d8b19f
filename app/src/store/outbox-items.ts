import type { Effect } from '@icm/domain/api/effects';
import type { ApiRequest } from '@icm/domain/api/endpoint';
import { handOver } from '@icm/domain/handover/commands';
import type { ProblemDocument } from '@icm/domain/problems/problem';
import { createSelector } from '@reduxjs/toolkit';
import { shelf } from './shelves';
import type { State } from './store';

/** A command as it will be sent. It needs no definition, so it outlives an update of the app. */
export interface OutboxItem {
  /** Its Idempotency-Key. */
  key: string;
  order: number;
  /** The command's name. */
  name: string;
  /** What the person did, in their words. */
  label: string;
  request: ApiRequest;
  actedAt: string;
  effects: Effect[];
  /** An accepted item stays until the cache has reached its `version`. */
  state: 'queued' | 'accepted' | 'refused';
  tries: number;
  version?: number;
  problem?: ProblemDocument;
  /** The key of the refused item that this one depends on. */
  waitsFor?: string;
  /** Set once the server has been restored from a backup, which others may still be refilling. */
  isResent?: boolean;
}

export const outboxShelf = shelf<OutboxItem>('outbox');

export const selectOutbox = createSelector([outboxShelf.select], (items) =>
  Object.values(items).sort((a, b) => a.order - b.order),
);

const inState = (wanted: OutboxItem['state']) =>
  createSelector([selectOutbox], (items) => items.filter(({ state }) => state === wanted));

export const selectQueued = inState('queued');
export const selectAccepted = inState('accepted');
export const selectRefused = inState('refused');

/** When the person acted, by record id, for commands that must wait for someone else's outbox. */
export const heldShelf = shelf<string>('held-commands');

export const selectUnsentCount = (state: State) =>
  selectQueued(state).length +
  Object.keys(heldShelf.select(state)).length +
  state.status.unsentFiles;

const anyId = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const idsMentionedBy = ({ request }: Pick<OutboxItem, 'request'>): string[] =>
  JSON.stringify(request).match(anyId) ?? [];

/** These only quote other records, and so succeed without them. */
const selfContained: string[] = [handOver.name];

/** Whether an item refers to a record that another one creates. */
export function dependsOn(item: OutboxItem, other: OutboxItem): boolean {
  if (selfContained.includes(item.name)) return false;
  const mentioned = idsMentionedBy(item);
  return other.effects.some(({ kind, id }) => kind === 'create' && mentioned.includes(id));
}
