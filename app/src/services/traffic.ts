// The requests that are under way. On a bad link they queue, and a write must not wait behind reads.

/** Android sends five requests to a server at once, and a browser without HTTP/2 six. */
const mostAtOnce = 5;

const underWay = new Set<{ isWrite: boolean; stop: AbortController }>();

export const isLinkQuiet = (): boolean => underWay.size === 0;

/** A write that would have to queue stops the reads, which are then sent again behind it. */
export async function writesFirst<Answer>(
  isWrite: boolean,
  request: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  if (isWrite && underWay.size >= mostAtOnce) for (const other of underWay) if (!other.isWrite) other.stop.abort();
  const own = { isWrite, stop: new AbortController() };
  underWay.add(own);
  try {
    return await request(own.stop.signal);
  } catch (error) {
    if (!own.stop.signal.aborted) throw error;
    await new Promise((afterWrite) => setTimeout(afterWrite));
    return await writesFirst(isWrite, request);
  } finally {
    underWay.delete(own);
  }
}
