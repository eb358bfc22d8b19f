import { problem } from './problem';

export const wrongCredentials = () =>
  problem(401, 'wrong-credentials', 'That user name and password do not match. Try again.');

export const wrongPassword = (field: string) =>
  problem(400, 'wrong-password', 'That is not your password.', { field });

export const accountDeactivated = () =>
  problem(401, 'account-deactivated', 'This account was deactivated. Ask your administrator.');

export const usernameTaken = () =>
  problem(409, 'username-taken', 'That user name is taken.', { field: 'username' });

export const tooManyGuesses = (seconds: number) =>
  problem(429, 'too-many-guesses', `Too many wrong tries. Try again in ${seconds} seconds.`, {
    retryAfterSeconds: seconds,
  });

export const siteCreationClosed = () =>
  problem(403, 'site-creation-closed', 'This server takes no new sites. Ask for an invite code.');

export const alreadyInSite = () =>
  problem(409, 'already-in-site', 'This account already belongs to a site.');

export const inviteUnusable = () =>
  problem(404, 'invite-unusable', 'That code is unknown, used or expired. Ask for a new one.', {
    field: 'code',
  });

export const lastAdministrator = () =>
  problem(409, 'last-administrator', 'A site needs an administrator. Make someone else one first.');

export const siteHasOthers = () =>
  problem(409, 'site-has-others', 'Other people use this site. Deactivate them, or hand it over.');
