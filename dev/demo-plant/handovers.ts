import { acceptHandover, handOver } from '@icm/domain/handover/commands';
import { hour, minute } from '@icm/domain/time/durations';
import type { Storyline } from './plant';

const shiftLength = 12 * hour;

/** The last few changes of shift. The latest waits for Alex, who signs in as "operator". */
export const handovers: Storyline = (plant) => {
  const [alex, priya, tomas] = plant.operators;
  const latestFirst = [
    {
      from: tomas,
      note: 'Blower B-202 is running hot, so keep B-203 ready to take over.\nP-101 sounds rough at the drive end. Listen to it on every round.\nThe hypochlorite delivery is due this shift, at the east gate.',
    },
    { from: priya, to: tomas, note: 'The river is up after the rain. Rake the screens early.' },
    { from: alex, to: priya, note: 'Backwashed two filters by hand. Both are back in auto.' },
    { from: tomas, to: alex, note: 'A quiet shift. The contractor has returned the permit.' },
    { from: priya, to: tomas, note: 'The light in the dosing room is out. Take a torch.' },
  ];

  latestFirst.forEach(({ from, to, note }, shiftsAgo) => {
    const time = plant.end - 20 * minute - shiftsAgo * shiftLength;
    plant.at(time, async () => {
      await plant.sweep('watch');
      const { id } = await from.call(handOver, { note });
      if (to) plant.at(time + 6 * minute, () => to.call(acceptHandover, { id }));
    });
  });
};
