import { z } from 'zod';

function plainWords(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return 'This is required.';
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : undefined;
    case 'too_small':
      if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
      if (issue.origin === 'string') {
        return issue.minimum === 1
          ? 'This is required.'
          : `Use at least ${issue.minimum} characters.`;
      }
      return issue.inclusive
        ? `Enter ${issue.minimum} or more.`
        : `Enter more than ${issue.minimum}.`;
    case 'too_big':
      if (issue.origin === 'array') return `Use at most ${issue.maximum}.`;
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      return issue.inclusive
        ? `Enter ${issue.maximum} or less.`
        : `Enter less than ${issue.maximum}.`;
    case 'invalid_value':
      return `Choose one of: ${issue.values.map(String).join(', ')}.`;
    default:
      return undefined;
  }
}

z.config({ customError: plainWords });

export const id = z.guid('Choose one from the list.').toLowerCase();

/** A moment with an offset. It is kept in UTC, so that instants compare as text. */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a real date and time with an offset, such as 2027-01-08T08:15:00Z.',
  })
  .overwrite((value) => new Date(value).toISOString());

/** A day on the site's calendar. */
export const siteDate = z.iso
  .date({ abort: true, error: 'Give a real date, such as 2027-01-08.' })
  .regex(/^(19|2)/, 'Give a date from 1900 to 2999.');

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !unstorable.test(value), 'This contains a character that cannot be stored.');

export const name = text(200).min(1);

/** Text that may be left out. Blank is stored as null. */
export const optionalText = (maxLength: number) =>
  text(maxLength)
    .nullable()
    .overwrite((value) => value || null);

/** A yes or no that may arrive as text, in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const nothing = z.object({});
export const byId = z.object({ id });
