import { getMe } from '@icm/domain/accounts/commands';
import { day } from '@icm/domain/time/durations';
import { createServer, type ServerParts } from '../../server/src/create-server';
import { manualClock } from '../clocks';
import { logPushSender } from '../log-push-sender';
import { foundSite } from './crew';
import { addEquipment } from './equipment';
import type { DemoPlant } from './plant';
import { storylines } from './storylines';

/** Makes the plant and its past through the public API, on a server whose clock it moves. */
export async function buildDemoPlant(parts: ServerParts, days = 90) {
  const end = parts.clock.now();
  const start = end - days * day;
  const clock = manualClock(start);
  const server = createServer({
    ...parts,
    clock,
    // The past's pushes go into the delivery log, and nowhere else.
    pushSenders: [logPushSender(() => undefined)],
    settings: { ...parts.settings, HOST: '127.0.0.1', PORT: 0 },
  });
  const address = await server.start();

  try {
    const crew = await foundSite(address);
    const machines = await addEquipment(crew.admin);
    const events: { time: number; event: () => Promise<unknown> }[] = [];
    const plant: DemoPlant = {
      ...crew,
      machines,
      start,
      end,
      now: clock.now,
      sweep: server.sweep,
      machine(tag) {
        const machine = machines.find((candidate) => candidate.tag === tag);
        if (!machine) throw new Error(`The demo plant has no ${tag}.`);
        return machine;
      },
      at(time, event) {
        if (time < clock.now() || time > end) return;
        events.splice(events.findLastIndex((other) => other.time <= time) + 1, 0, { time, event });
      },
    };

    // Tokens last only so long without contact.
    for (let time = start; time < end; time += 7 * day) {
      plant.at(time, () =>
        Promise.all(
          [crew.admin, crew.planner, ...crew.operators].map((person) => person.call(getMe, {})),
        ),
      );
    }
    for (const storyline of storylines) await storyline(plant);
    plant.at(end, () => server.sweep());

    for (let next = events.shift(); next; next = events.shift()) {
      clock.set(next.time);
      await next.event();
    }
    await server.runTasks();
    return plant;
  } finally {
    await server.stop();
  }
}
