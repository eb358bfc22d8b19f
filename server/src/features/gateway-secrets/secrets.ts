import { hash, randomBytes } from 'node:crypto';

export const randomSecret = () => `gw_${randomBytes(32).toString('base64url')}`;

/** A secret is 256 random bits, so a fast hash is as safe as a slow one. */
export const hashSecret = (secret: string) => hash('sha256', secret);
