import { problem } from './problem';

export const tooManyChannels = (most: number) =>
  problem(409, 'too-many-channels', `A site can have ${most} channels. Delete one first.`);

export const tooManyEscalationSteps = (most: number) =>
  problem(409, 'too-many-steps', `A site can have ${most} escalation steps. Delete one first.`);

export const tooManyTests = () =>
  problem(429, 'too-many-tests', 'Many tests were just sent. Try again in a minute.', {
    retryAfterSeconds: 60,
  });
