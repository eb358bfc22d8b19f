import {
  getLatest,
  latestPushed,
  mostWatchedPoints,
  watchPoints,
  type LatestChanges,
} from '@icm/domain/readings/latest';
import { welcome } from '@icm/domain/sync/signals';
import { repeat } from '@icm/domain/time/clock';
import { minute, second } from '@icm/domain/time/durations';
import type { Session } from '../../session/session';
import { oneAtATime } from '../../sync/one-at-a-time';
import { throttled } from '../../sync/throttled';
import { healthOf, lastCheck } from '../sensors/health-rows';
import { latestRowsOf } from './latest-rows';

const pollEveryMs = { withSocket: 30 * second, without: 10 * second, afterPull: 5 * second };
const smallSaveRows = 2000;
const largeSaveEveryMs = 5 * minute;

// The sync badge shows a lost connection, and the writes that matter report a failing disk.
const triedAgainLater = () => undefined;

/** Keeps latest values and sensor health current: from the disk, the socket and polling. */
export function followLatest(session: Session): () => void {
  const { link, platform, storage, sync } = session;
  const points = latestRowsOf(session);
  const { rows: sensors, check } = healthOf(session);
  const checkedAt = () => check.get(lastCheck)?.[1] ?? 0;
  let pushedDuringPoll: LatestChanges[] | null = null;
  let [savedAt, isLoaded, isStopped] = [0, false, false];

  function apply(changes: LatestChanges) {
    points.update(changes.points, changes.emptied);
    sensors.update(changes.sensors);
  }

  async function save() {
    const isSmall = points.unsavedRows + sensors.unsavedRows <= smallSaveRows;
    if (!sync.isLeader || !(isSmall || Math.abs(link.now() - savedAt) >= largeSaveEveryMs)) return;
    savedAt = link.now();
    // The cursor goes last: on disk it may be behind its rows, but never ahead of them.
    for (const rows of [points, sensors, check]) await rows.save(storage);
  }

  async function load() {
    for (const rows of [points, sensors, check]) await rows.load(storage);
  }

  async function ask() {
    if (!isLoaded) await load().catch(triedAgainLater);
    isLoaded = true;
    const pushed = (pushedDuringPoll = new Array<LatestChanges>());
    const reply = await link.api
      .call(getLatest, { cursor: check.get(lastCheck)?.[2] })
      .finally(() => (pushedDuringPoll = null));
    if (isStopped) return;

    if (reply.whole) {
      points.replace(reply.points);
      sensors.replace(reply.sensors);
    } else apply(reply);
    pushed.filter(({ as_of }) => as_of >= reply.as_of).forEach(apply);
    check.update([[lastCheck, reply.as_of, reply.cursor]]);
    await save();
  }

  const poll = oneAtATime(() => ask().catch(triedAgainLater));
  const pollIfOlderThan = (ms: number) => {
    if (Math.abs(link.now() - checkedAt()) >= ms - second) void poll();
  };
  const sendWatched = throttled(platform.clock, second / 2, () =>
    sync.socket.send(watchPoints, { point_ids: points.watchedIds.slice(-mostWatchedPoints) }),
  );

  const stops = [
    sendWatched.cancel,
    points.onWatch.add(sendWatched.run),
    link.onWake.add(poll),
    // So that an alert does not arrive long before the value or the stale badge that explains it.
    sync.puller.onChanged.add(() => pollIfOlderThan(pollEveryMs.afterPull)),
    repeat(platform.clock, pollEveryMs.without, () =>
      pollIfOlderThan(link.status.isLive ? pollEveryMs.withSocket : pollEveryMs.without),
    ),
    sync.socket.on(welcome, () => {
      sendWatched.run();
      void poll();
    }),
    sync.socket.on(latestPushed, (changes) => {
      pushedDuringPoll?.push(changes);
      if (isLoaded && changes.as_of >= checkedAt()) apply(changes);
    }),
  ];
  void poll();

  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
