import { join, resolve } from 'node:path';
import pg from 'pg';
import * as z from 'zod';
import { defaultDailyWriteMb } from './http/allowance';
import { loopback } from './http/proxies';

const folder = z.string().transform((path) => resolve(path));

/** Making a client parses the URL and reads the certificates that it names. */
function checkDatabaseUrl(url: string, context: z.RefinementCtx): void {
  try {
    new pg.Client(url);
  } catch (error) {
    context.addIssue(error instanceof URIError ? 'Write each % of the password as %25' : (error as Error).message);
  }
}

const environment = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: folder.prefault('data'),
    BACKUP_DIR: folder.optional(),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'Expected postgres://user:password@host/database', abort: true })
      .superRefine(checkDatabaseUrl)
      .optional(),
    BUGSNAG_NOTIFY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SIGNUP: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['open', 'closed']))
      .default('open'),
    DAILY_WRITE_MB: z.coerce.number().positive().default(defaultDailyWriteMb),
    TRUST_PROXY: z
      .string()
      .transform((list) => (/^\s*none\s*$/i.test(list) ? [] : list.trim().split(/[\s,]+/)))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "Expected the proxy's address or range")))
      .default(loopback),
  })
  .transform((settings) => ({ ...settings, BACKUP_DIR: settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups') }));

export type Settings = z.output<typeof environment>;

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const settings = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!settings.success) throw new Error(z.prettifyError(settings.error));
  return settings.data;
}
