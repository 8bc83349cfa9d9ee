import {resolve} from 'node:path';
import {z} from 'zod';
import {CommandError} from '../errors/commandError';
import {WEB_APP_DIR} from '../paths';

/** One server, with three sets of adapters. */
export type Mode = 'demo' | 'stand-in' | 'serve';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
  BADGE_DATA_DIR: z
    .string()
    .prefault('.data')
    .transform(path => resolve(path)),
  BADGE_SECRET: z.string().optional(),
  BADGE_WEB_DIR: z.string().default(WEB_APP_DIR),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().default('badge@demo.test'),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!parsed.success) throw new CommandError(parsed.error.issues.map(({path, message}) => `${path.join()}: ${message}`).join('\n'));
  return parsed.data;
};
