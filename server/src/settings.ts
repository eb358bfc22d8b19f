import { existsSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './startup-errors';

const webAddress = z.url({ protocol: /^https?$/, error: 'Start it with https:// or http://' });

const networks = z
  .string()
  .transform((list) => list.split(',').map((network) => network.trim()))
  .pipe(
    z.array(z.union([z.cidrv4(), z.cidrv6()], 'List networks such as 10.20.0.0/16,127.0.0.1/32')),
  );

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: "Set it to PostgreSQL's address, such as postgres://user:password@localhost:5432/icm",
    }),
    JWT_SECRET: z
      .string('Set it to a long random text. `openssl rand -hex 32` makes one.')
      .min(16, 'Use at least 16 characters. `openssl rand -hex 32` makes a good one.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    ALLOW_NEW_SITES: z.stringbool().default(true),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    METRICS_TOKEN: z.string().min(16).optional(),
    /** Where people open the app, for links in e-mails and webhooks. */
    PUBLIC_URL: webAddress.optional(),
    /** The private networks that a site's webhooks and brokers may be on. */
    ALLOWED_PRIVATE_NETWORKS: networks.default([]),
    EXPO_PUSH: z.stringbool().default(false),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error:
          "Set it to the mail server's address, such as smtps://user:password@mail.example.com",
      })
      .optional(),
    MAIL_FROM: z.string().optional(),
    MIXPANEL_TOKEN: z.string().optional(),
    MIXPANEL_URL: webAddress.default('https://api.mixpanel.com'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'With SMTP_URL, set it to the sender of e-mails, such as alerts@example.com',
  });
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

/** The environment, with what a `.env` file in the working folder adds. Blank means unset. */
export function environment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function readSettings(values: Environment): Settings {
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  throw new StartupError([
    'Some settings are missing or wrong. Set them in the environment or in .env:',
    ...result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`),
  ]);
}
