import { z } from 'zod';
import { roleSchema } from '../api/access';
import { id, name, text } from '../api/fields';

export const username = text(100).min(1).normalize('NFKC').toLowerCase();

/** A password being checked, to which no rule of strength applies. */
export const typedPassword = z.string().min(1).max(200);
export const password = z.string().min(8).max(200);

/** A person who can sign in. Site and role are null until they create or join a site. */
export const accountSchema = z.object({
  id,
  username: z.string(),
  display_name: name,
  site_id: id.nullable(),
  role: roleSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
