import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The shell is the same engine without a window's own pages, which take nearly half of a test's time.
const onPath = ['chromium-headless-shell', 'chromium'].flatMap((name) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
);

/** The machine's own Chromium, from `CHROMIUM` or the PATH. */
export const launchOptions = { executablePath: process.env.CHROMIUM ?? onPath.find((path) => existsSync(path)) };
