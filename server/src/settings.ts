import { resolve } from 'node:path';
import * as z from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.string().optional(),
});

export type Settings = z.output<typeof environment>;

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const settings = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!settings.success) throw new Error(z.prettifyError(settings.error));
  return settings.data;
}
