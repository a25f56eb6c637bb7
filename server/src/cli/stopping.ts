const graceMilliseconds = 8000;
// Read at once, since the parent may end while the database opens.
const firstParent = process.ppid;

/**
 * npm and npx run the server through a shell, which dies of a signal instead of passing it on. `exec` would mend that,
 * but Windows has none. So under them, losing that parent counts as the signal.
 */
function whenOrphaned(stop: () => void): void {
  if (!['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) return;
  setInterval(() => process.ppid !== firstParent && stop(), 100).unref();
}

/** Aborts when the server is asked to stop. What still runs after the grace is cut off, and both engines roll it back. */
export function stopSignal(): AbortSignal {
  const stopping = new AbortController();
  const stop = (): void => stopping.abort();
  // Not `once`: npm passes on the Ctrl-C that the terminal has already sent.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  whenOrphaned(stop);
  stopping.signal.addEventListener('abort', () => setTimeout(() => process.exit(0), graceMilliseconds).unref());
  return stopping.signal;
}
