import { groupBy } from '@icm/domain/lists/group-by';
import { points } from '@icm/domain/points/point';
import { day, minute } from '@icm/domain/time/durations';
import { defaultUserSettings, users } from '@icm/domain/users/user';
import { perSession, type Session } from '../../session/session';
import { selectRecord, selectRecords } from '../../store/records';
import { shelf } from '../../store/shelves';
import type { State } from '../../store/store';
import { oneAtATime } from '../../sync/one-at-a-time';
import { latestRowsOf, readLatest } from '../readings/latest';
import { healthOf } from '../sensors/health';
import { fetchSeries } from './fetch-series';
import { noSeries, type Series, type Span } from './series';

export const mostKeptTrends = 1000;
const mostRemembered = 100;
const keptBuckets = 168;
const pointsInARequest = 20;
const toppedUpEveryMs = 30 * minute;
/** Topping up misses readings that arrive late, so all is read again at this interval. */
const renewedEveryMs = day;

const [seriesArea, notesArea] = ['kept-trends', 'kept-trend-notes'];

/** When each point's trend was last looked at. */
export const viewedShelf = shelf<number>('viewed-trends');

export type KeptSeries = Series & Span;

interface Note {
  days: number;
  renewedAt: number;
  to: number;
  /** The point's newest manual reading, as text to compare. */
  manual: string;
}

type PointIds = (state: State) => Iterable<string>;

const newestFirst = (viewed: Readonly<Record<string, number>>) =>
  Object.entries(viewed)
    .sort(([, a], [, b]) => b - a)
    .map(([id]) => id);

/** The person's offline range of readings, on disk, for the points that they most likely need. */
class KeptTrends {
  readonly needs = new Set<{ select: PointIds; place: number }>();
  private notes?: Map<string, Note>;

  constructor(private readonly session: Session) {}

  async read(pointId: string): Promise<KeptSeries | null> {
    const kept = await this.session.storage.get(seriesArea, pointId);
    return JSON.parse(kept ?? 'null') as KeptSeries | null;
  }

  async noteViewed(pointId: string) {
    const now = this.session.link.now();
    await this.session.shelves.update(viewedShelf, (viewed) => {
      const forgotten = newestFirst(viewed).slice(mostRemembered - 1);
      return { ...Object.fromEntries(forgotten.map((id) => [id, null])), [pointId]: now };
    });
    await this.refresh();
  }

  /** Never rejects. Whatever fails is tried again after the next poll of latest values. */
  readonly refresh = oneAtATime(() => this.bringUpToDate().catch(() => undefined));

  private wanted(state: State) {
    const hasReadings = (id: string) => latestRowsOf(this.session).get(id) !== undefined;
    const needs = [...this.needs].sort((a, b) => a.place - b.place).map(({ select }) => select);
    const wanted = new Set(newestFirst(viewedShelf.select(state)).filter(hasReadings));
    for (const select of [...needs, () => selectRecords(state, points).map(({ id }) => id)]) {
      for (const id of select(state)) {
        if (wanted.size >= mostKeptTrends) return wanted;
        if (hasReadings(id)) wanted.add(id);
      }
    }
    return wanted;
  }

  private async bringUpToDate() {
    const { account, link, storage, store, sync } = this.session;
    // Until the first pull is whole, a point that is missing may still be wanted.
    if (!sync.isLeader || store.getState().cache.position?.more !== false) return;
    const notes = (this.notes ??= await this.loadNotes());
    const [state, now] = [store.getState(), link.now()];
    const wanted = this.wanted(state);

    const unwanted = [...notes.keys()].filter((id) => !wanted.has(id));
    const removal = (key: string) =>
      [seriesArea, notesArea].map((area) => ({ area, key, value: null }));
    if (unwanted.length > 0) await storage.write(unwanted.flatMap(removal));
    unwanted.forEach((id) => notes.delete(id));

    const { offline_days } =
      selectRecord(state, users, account.id)?.settings ?? defaultUserSettings;
    const viewed = viewedShelf.select(state);
    const jobs = groupBy(wanted, (id) =>
      this.jobFor(id, { days: offline_days, now, viewedAt: viewed[id] ?? 0 }),
    );
    for (const [job, ids] of jobs) {
      if (job === 'nothing') continue;
      while (ids.length > 0)
        await this.fetch(ids.splice(0, pointsInARequest), job, offline_days, now);
    }
  }

  /** A number is the time after which readings are to be added. */
  private jobFor(id: string, { days, now, viewedAt }: Record<'days' | 'now' | 'viewedAt', number>) {
    const note = this.notes?.get(id);
    if (note?.days !== days || note.manual !== this.newestManual(id)) return 'renew';
    const wasViewedSince = viewedAt > note.renewedAt && viewedAt <= now;
    if (wasViewedSince || Math.abs(now - note.renewedAt) >= renewedEveryMs) return 'renew';
    const hasNewer = (readLatest(this.session, id)?.at ?? 0) > note.to;
    return hasNewer && now - note.to >= toppedUpEveryMs ? note.to : 'nothing';
  }

  private async fetch(ids: string[], job: 'renew' | number, days: number, now: number) {
    const from = Math.max(now - days * day, job === 'renew' ? 0 : job + 1);
    const buckets = Math.max(2, Math.ceil((keptBuckets * (now - from)) / (days * day)));
    const fetched = await fetchSeries(this.session, ids, { from, to: now }, buckets);

    const entries = await Promise.all(
      ids.map(async (key) => {
        const [added, earlier] = [
          fetched.get(key) ?? noSeries,
          job !== 'renew' && (await this.read(key)),
        ];
        const base = earlier || { ...noSeries, from };
        const series: KeptSeries = {
          from: base.from,
          to: now,
          slices: [...base.slices, ...added.slices],
          manual: [...base.manual, ...added.manual],
        };
        const renewedAt = (earlier && this.notes?.get(key)?.renewedAt) || now;
        return { key, series, note: { days, renewedAt, to: now, manual: this.newestManual(key) } };
      }),
    );
    await this.session.storage.write(
      entries.flatMap(({ key, series, note }) => [
        { area: seriesArea, key, value: JSON.stringify(series) },
        { area: notesArea, key, value: JSON.stringify(note) },
      ]),
    );
    for (const { key, note } of entries) this.notes?.set(key, note);
  }

  private newestManual(pointId: string) {
    return JSON.stringify(readLatest(this.session, pointId)?.manual ?? null);
  }

  private async loadNotes() {
    const saved = await this.session.storage.read(notesArea);
    return new Map([...saved].map(([id, note]) => [id, JSON.parse(note) as Note]));
  }
}

export const keptTrendsOf = perSession((session) => new KeptTrends(session));

export function keepTrends(session: Session): () => void {
  const refresh = () => void keptTrendsOf(session).refresh();
  const stops = [
    healthOf(session).check.onChange.add(refresh),
    session.sync.puller.onChanged.add((changed) => changed.includes(points.name) && refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** For a feature's `whileInUse`: names points to keep before others. Lower places come first. */
export const keepTrendsOf = (select: PointIds, place: number) => (session: Session) => {
  const need = { select, place };
  const { needs } = keptTrendsOf(session);
  needs.add(need);
  return () => void needs.delete(need);
};
