import { chunksOf } from '@icm/domain/lists/chunks';
import { groupBy } from '@icm/domain/lists/group-by';
import { points } from '@icm/domain/points/point';
import { day, minute } from '@icm/domain/time/durations';
import { defaultUserSettings, users } from '@icm/domain/users/user';
import { perSession, type Session } from '../../session/session';
import { selectRecord } from '../../store/records';
import { oneAtATime } from '../../sync/one-at-a-time';
import { readLatest } from '../readings/latest-rows';
import { healthOf, lastCheck } from '../sensors/health-rows';
import { fetchSeries } from './fetch-series';
import { noSeries, type Series, type Span } from './series';
import { needsOf, pointsToKeep, viewedShelf, type Need } from './trend-priority';

const keptBuckets = 170;
const pointsInARequest = 20;
const toppedUpEveryMs = 30 * minute;
/** Topping up misses sensor readings that arrive late, so all is read again at this interval. */
const renewedEveryMs = day;

const [seriesArea, notesArea] = ['kept-trends', 'kept-trend-notes'];

type KeptSeries = Series & Span;

/** Enough to tell whether a kept series is out of date, without reading it. */
interface Note {
  days: number;
  renewedAt: number;
  to: number;
  /** The point's newest manual reading, as text to compare. */
  manual: string;
}

/** A number is the time after which readings are to be added. */
type Job = 'renew' | number;

interface Pass {
  days: number;
  now: number;
}

/** The person's offline range of readings, on disk. Only the notes are held in memory. */
class KeptTrends {
  private notes?: Map<string, Note>;

  constructor(private readonly session: Session) {}

  async read(pointId: string): Promise<KeptSeries | null> {
    const kept = await this.session.storage.get(seriesArea, pointId);
    return JSON.parse(kept ?? 'null') as KeptSeries | null;
  }

  /** Never rejects. Whatever fails is tried again after the next poll of latest values. */
  readonly refresh = oneAtATime(() => this.bringUpToDate().catch(() => undefined));

  /** Not so during the first pull, nor once the person has stepped away. */
  private get knowsThePlant() {
    const hasValues = healthOf(this.session).check.get(lastCheck) !== undefined;
    return hasValues && this.session.store.getState().cache.position?.more === false;
  }

  private async bringUpToDate() {
    const { account, link, store, sync } = this.session;
    if (!sync.isLeader) return;
    this.notes ??= await this.loadNotes();
    if (!this.knowsThePlant || link.status.link !== 'online') return;
    const wanted = pointsToKeep(this.session);
    const me = selectRecord(store.getState(), users, account.id);
    const pass = { days: (me?.settings ?? defaultUserSettings).offline_days, now: link.now() };

    await this.forget([...this.notes.keys()].filter((id) => !wanted.has(id)));
    for (const [job, ids] of groupBy(wanted, (id) => this.jobFor(id, pass))) {
      for (const some of chunksOf(ids, pointsInARequest)) {
        if (job !== null && this.knowsThePlant) await this.fetch(some, job, pass);
      }
    }
  }

  private jobFor(id: string, { days, now }: Pass): Job | null {
    const [note, latest] = [this.notes?.get(id), this.latest(id)];
    if (note?.days !== days || note.manual !== latest.manual) return 'renew';
    const viewedAt = viewedShelf.select(this.session.store.getState())[id] ?? 0;
    const wasViewedSince = viewedAt > note.renewedAt && viewedAt <= now;
    if (wasViewedSince || Math.abs(now - note.renewedAt) >= renewedEveryMs) return 'renew';
    return latest.at > note.to && now - note.to >= toppedUpEveryMs ? note.to : null;
  }

  private async fetch(ids: string[], job: Job, { days, now }: Pass) {
    const from = Math.max(now - days * day, job === 'renew' ? 0 : job + 1);
    const buckets = Math.max(2, Math.ceil((keptBuckets * (now - from)) / (days * day)));
    // Noted before asking, so that a reading which arrives meanwhile is not taken for kept.
    const asked = ids.map((key) => ({ key, manual: this.latest(key).manual }));
    const fetched = await fetchSeries(this.session, ids, { from, to: now }, buckets);

    const entries = [];
    for (const { key, manual } of asked) {
      const earlier = job === 'renew' ? null : await this.read(key);
      const parts = [earlier ?? noSeries, fetched.get(key) ?? noSeries];
      const series: KeptSeries = {
        from: earlier?.from ?? from,
        to: now,
        slices: parts.flatMap((part) => part.slices),
        manual: parts.flatMap((part) => part.manual),
      };
      const renewedAt = (earlier && this.notes?.get(key)?.renewedAt) ?? now;
      entries.push({ key, series, note: { days, renewedAt, to: now, manual } });
    }
    await this.session.storage.write(
      entries.flatMap(({ key, series, note }) => [
        { area: seriesArea, key, value: JSON.stringify(series) },
        { area: notesArea, key, value: JSON.stringify(note) },
      ]),
    );
    for (const { key, note } of entries) this.notes?.set(key, note);
  }

  private async forget(ids: string[]) {
    if (ids.length === 0) return;
    await this.session.storage.write(
      [seriesArea, notesArea].flatMap((area) => ids.map((key) => ({ area, key, value: null }))),
    );
    for (const id of ids) this.notes?.delete(id);
  }

  private latest(pointId: string) {
    const latest = readLatest(this.session, pointId);
    return { at: latest?.at ?? 0, manual: JSON.stringify(latest?.manual ?? null) };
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
export const keepTrendsOf = (select: Need['select'], place: number) => (session: Session) => {
  const need = { select, place };
  needsOf(session).add(need);
  return () => void needsOf(session).delete(need);
};
