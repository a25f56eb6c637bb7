// Every write leaves the app here. It is stored before it is sent, and stays until its user knows what became of it.
import { allows } from '@timesheet/domain/access/permissions';
import type { SaveResult } from '@timesheet/domain/timesheet/contract';
import { writeRoutes } from '@timesheet/domain/writes/contract';
import { getRandomBytes } from 'expo-crypto';
import { call, refreshMe, send } from './api';
import { ApiError } from './api-error';
import { draftShelf, setDraft, useDrafts, type Drafts, type Shelf } from './drafts';
import { useSession } from './session';
import {
  earlierWrite,
  hold,
  isBeingWatched,
  isOutdated,
  isTooOld,
  isUnderWay,
  letGo,
  listedWrites,
  storedWrites,
  useHeldWrites,
} from './unresolved-writes';
import {
  answered,
  hasSecret,
  isInDoubt,
  isSameRequest,
  nameOf,
  requestOf,
  type Intent,
  type Request,
  type Write,
} from './write';

// Browsers offer `randomUUID` only over HTTPS, and an office network may have none.
export const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

const store = (shelf: Shelf, write: Write): Promise<boolean> =>
  shelf.set(nameOf(write), write, { inMemoryOnly: hasSecret(write) });

/** Leaves alone a write that was settled, discarded or sent again meanwhile, here or in another window. */
async function update(shelf: Shelf, write: Write, next: Write): Promise<void> {
  const stored = await shelf.get(nameOf(write));
  if (stored?.sentAt === write.sentAt && stored.state !== 'saved') await store(shelf, next);
}

async function dropDraftOf(shelf: Shelf, write: Write): Promise<void> {
  const name = write.subject as keyof Drafts;
  if (write.isOfDraft && JSON.stringify(await shelf.get(name)) === write.input) await shelf.set(name, undefined);
}

const lookUp = ({ key }: Write): Promise<{ saved: boolean; answer: unknown }> =>
  send(call(writeRoutes.find, { query: { key } }));

type Outcome =
  | { state: 'saved'; answer: unknown; error?: ApiError }
  | { state: 'unsaved' | 'unanswered'; answer?: undefined; error: ApiError };

async function outcomeOf(write: Write, isRepeat: boolean): Promise<Outcome> {
  try {
    return { state: 'saved', answer: await send(write, { idempotencyKey: write.key }) };
  } catch (cause) {
    const error = ApiError.from(cause);
    if (error.isIndefinite) return { state: 'unanswered', error };
    if (!isRepeat) return { state: 'unsaved', error };
    // A refusal says nothing of the earlier tries: it may be for a lost permission, or for a new release's defaults.
    return lookUp(write).then(
      ({ saved, answer }): Outcome => {
        if (!saved) return { state: 'unsaved', error };
        if (answer && !write.wasChanged) return { state: 'saved', answer };
        const code = write.wasChanged ? 'key_reused' : 'already_saved';
        return { state: 'saved', answer, error: new ApiError(code, { current: answer }) };
      },
      (failure: ApiError): Outcome => ({ state: 'unanswered', error: failure }),
    );
  }
}

/** Every try at one write shares its key, so the server makes at most one of them. */
async function nextTry(shelf: Shelf, intent: Intent, earlier: Write | undefined): Promise<Write> {
  const stored = earlier && (await shelf.get(nameOf(earlier)));
  if (stored && isUnderWay(stored)) throw new ApiError('being_sent');
  if (earlier && isTooOld(earlier)) throw new ApiError('too_old_to_tell');
  const sentAt = Date.now();
  return {
    ...intent,
    key: earlier?.key ?? newKey(),
    state: 'sending',
    sentAt,
    doubtedSince: earlier && isInDoubt(earlier) ? earlier.doubtedSince : sentAt,
    wasChanged:
      earlier !== undefined && earlier.state !== 'waiting' && (earlier.wasChanged || !isSameRequest(earlier, intent)),
  };
}

/** What the list says of a write. Of an answer it keeps only who was skipped. */
function withOutcome(write: Write, { state, answer, error }: Outcome): Write {
  const skipped = (answer as Partial<SaveResult> | null | undefined)?.skipped_entries;
  return {
    ...write,
    state,
    problem:
      error && state === 'unsaved' && error.code !== 'not_signed_in'
        ? { code: error.code, params: error.params }
        : undefined,
    skipped: skipped?.map(({ staff_name, date }) => ({ staff_name, date })),
  };
}

/**
 * Sends a form's write, which the form holds until `letGo`. If an earlier try with other input turns out to be saved, it
 * rejects with `key_reused`, and that try's answer as `current`.
 */
export async function submit<Answer>(request: Request, about: Omit<Intent, keyof Request>): Promise<Answer> {
  const shelf = draftShelf();
  const { subject } = about;
  const earlier = earlierWrite(subject, request);
  const write = await nextTry(shelf, { ...requestOf(request), ...about }, earlier).catch((error: ApiError) => {
    if (error.code === 'too_old_to_tell') letGo(subject);
    throw error;
  });
  hold(subject, write);
  await store(shelf, write);
  const outcome = await outcomeOf(write, earlier !== undefined);
  const { state, answer, error } = outcome;
  const next = withOutcome(write, outcome);

  if (error?.code === 'not_permitted') await refreshMe();
  // A form goes with its user's sign-in or permission, and then cannot tell of the refusal.
  const { me } = useSession.getState();
  const isShutOut = write.route.access !== 'public' && !(me && allows(me, write.route.access));
  const isFormOpen = useHeldWrites.getState()[subject] !== undefined && !isShutOut && error?.code !== 'not_signed_in';
  // A try that was given up on may still arrive, so its key stays in use after a refusal.
  const keepsKey = state === 'unanswered' || (state === 'unsaved' && earlier !== undefined);
  hold(subject, isFormOpen && keepsKey ? next : undefined);
  if (!error) await dropDraftOf(shelf, write);
  if (!error || (isFormOpen && state !== 'unanswered')) await shelf.set(nameOf(write), undefined);
  else await update(shelf, write, next);
  if (error) throw error;
  return answer as Answer;
}

async function record(shelf: Shelf, write: Write, next: Write): Promise<void> {
  if (next.state === 'saved' && !next.wasChanged) await dropDraftOf(shelf, write);
  await update(shelf, write, next);
}

/** Stores a form's write for the review, without sending it. Says whether the device has it. */
export async function keep(request: Request, about: Omit<Intent, keyof Request>): Promise<boolean> {
  const shelf = draftShelf();
  const earlier = earlierWrite(about.subject);
  const next = await nextTry(shelf, { ...requestOf(request), ...about, isKept: true }, earlier);
  const write: Write = { ...next, state: earlier ? earlier.state : 'waiting' };
  if (await store(shelf, write)) {
    letGo(about.subject);
    return true;
  }
  await shelf.set(nameOf(write), earlier);
  return false;
}

/** For a write that no form holds. It stays listed, with what became of it. */
async function sendListed(intent: Intent, earlier: Write | undefined): Promise<Write> {
  const shelf = draftShelf();
  const write = await nextTry(shelf, intent, earlier);
  await store(shelf, write);
  const outcome = await outcomeOf(write, earlier !== undefined);
  const next = { ...withOutcome(write, outcome), wasChanged: write.wasChanged && outcome.error !== undefined };
  await record(shelf, write, next);
  return next;
}

/** Sends a listed write at its user's tap, unless another window has settled or discarded it. */
export async function retry(listed: Write, answers?: object): Promise<Write | undefined> {
  const stored = await draftShelf().get(nameOf(listed));
  if (!stored || stored.state === 'saved' || stored.state === 'unknown') return undefined;
  const { label, subject, input, isOfDraft, isKept } = stored;
  // Its user has read why it was sent back.
  const body = answers || listed.problem?.code === 'needs_answer' ? answered(stored, answers) : stored.body;
  return sendListed({ ...requestOf({ ...stored, body }), label, subject, input, isOfDraft, isKept }, stored);
}

/** Sends a draft from the review, unless another window has saved or changed it. */
export async function sendDraft(
  request: Request,
  about: Pick<Intent, 'subject' | 'input' | 'label'>,
): Promise<Write | undefined> {
  if (JSON.stringify(await draftShelf().get(about.subject as keyof Drafts)) !== about.input) return undefined;
  return sendListed({ ...requestOf(request), ...about, isOfDraft: true, isKept: true }, earlierWrite(about.subject));
}

/** Asks whether a write was made, and writes nothing. Gives its state, which stays as it was without an answer. */
async function findOut(write: Write): Promise<Write['state']> {
  const shelf = draftShelf();
  const found = await lookUp(write).catch(() => undefined);
  if (!found || (!found.saved && (isUnderWay(write) || !isInDoubt(write)))) return write.state;
  const next: Write = found.saved
    ? withOutcome(write, { state: 'saved', answer: found.answer })
    : { ...write, state: isTooOld(write) ? 'unknown' : 'unsaved' };
  await record(shelf, write, next);
  return next.state;
}

export async function findOutAll(): Promise<void> {
  const { drafts } = useDrafts.getState();
  for (const write of storedWrites(drafts)) if (isOutdated(drafts, write)) setDraft(nameOf(write), undefined);
  const listed = listedWrites(drafts, useHeldWrites.getState());
  await Promise.all(listed.filter((write) => isInDoubt(write) && !isBeingWatched(write)).map(findOut));
}

/** Takes a write off the list. One that was not made takes its draft along. */
export async function dismiss(write: Write): Promise<void> {
  const shelf = draftShelf();
  // A request that was slow on its way may have arrived since.
  if ((isInDoubt(write) || write.state === 'unsaved') && (await findOut(write)) === 'saved') return;
  if (write.state === 'unsaved') await dropDraftOf(shelf, write);
  await shelf.set(nameOf(write), undefined);
}
