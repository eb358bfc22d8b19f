import { invalidField } from './general';

export const shelvingEndOutOfRange = (mostDays: number) =>
  invalidField('until', `Choose an end in the future, at most ${mostDays} days away.`);
