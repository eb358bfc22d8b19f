import { severitySchema, type Alert, type Severity } from './alert';

type Status = Pick<Alert, 'acked_at' | 'cleared_at'>;

export const isActive = (alert: Status) => alert.cleared_at === null;

export const isOpen = (alert: Status) => isActive(alert) && alert.acked_at === null;

/** It came and went without anybody acknowledging it. */
export const isNotSeen = (alert: Status) => !isActive(alert) && alert.acked_at === null;

export const isShelved = ({ shelved_until }: Pick<Alert, 'shelved_until'>, now: number) =>
  shelved_until !== null && Date.parse(shelved_until) > now;

/** Whether people are notified of this change to an alert. */
export const mustNotify = (before: Alert | null, after: Alert, now: number) =>
  after.revision > (before?.revision ?? 0) && !isShelved(after, now);

/** 0 is the worst. */
export const severityRank = (severity: Severity) => severitySchema.options.indexOf(severity);

type Ranked = Pick<Alert, 'severity' | 'raised_at'>;

export const worstFirst = (a: Ranked, b: Ranked) =>
  severityRank(a.severity) - severityRank(b.severity) ||
  Date.parse(b.raised_at) - Date.parse(a.raised_at);

/**
 * An acknowledgement covers only what the person saw. Where it names no revision, they are taken
 * to have seen the alert as it stood when they acted.
 */
export const sawPresentState = (
  alert: Pick<Alert, 'revision' | 'revised_at'>,
  seenRevision: number | undefined,
  actedAt: string,
) => (seenRevision === undefined ? actedAt >= alert.revised_at : seenRevision === alert.revision);

/** The fields that put an alert before people again. */
export const reopened = ({ revision }: Pick<Alert, 'revision'>, now: string) => ({
  revision: revision + 1,
  revised_at: now,
  acked_by: null,
  acked_at: null,
});

export const notShelved = { shelved_until: null, shelved_by: null, shelve_reason: null };
