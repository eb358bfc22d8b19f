import { currentStep } from '@icm/domain/round-run/draft';
import { withAnswer } from '@icm/domain/round-run/entry';
import { toInstant } from '@icm/domain/time/durations';
import { photoSending } from '../../src/features/photos/photo-queue';
import { draftKeeping, draftsOf } from '../../src/features/rounds/drafts';
import { entriesOf } from '../../src/features/rounds/entries';
import { beginRound, submit, visit } from '../../src/features/rounds/round-actions';
import { startPhone } from './phone';

/** A phone on which a round is walked through the app's own draft logic, with no screens. */
export async function startWalker(server, person, round) {
  const phone = await startPhone(server, person, { extensions: [draftKeeping, photoSending] });
  const run = (id = round.id) => draftsOf(phone.session).run(id);

  return Object.assign(phone, {
    run,
    here: () => currentStep(run().steps),
    begin: (mode = 'fill') => beginRound(phone.session, round, mode),
    submit: (id?) => submit(phone.session, run(id)),
    /** Goes to a stop, enters these answers by key, and waits for the save. */
    enter(index, answers, id?) {
      const { draft, steps } = run(id);
      const drafts = draftsOf(phone.session);
      const entered_at = toInstant(phone.session.link.stamp());
      visit(phone.session, run(id), steps[index]);
      for (const [key, answer] of Object.entries(answers)) {
        drafts.enter(draft, steps[index].stop, (entry) =>
          withAnswer(entry, key, { ...answer, entered_at }),
        );
      }
      return entriesOf(phone.session).save();
    },
    /** Lets this many more writes reach the disk. Returns the function that mends it. */
    breakDiskAfter(writes) {
      const { storage } = phone.session;
      const { write } = storage;
      storage.write = (changes) =>
        writes-- > 0 ? write(changes) : Promise.reject(new Error('Disk full'));
      return () => void (storage.write = write);
    },
  });
}
