import { useQueryClient } from '@tanstack/react-query';
import { check } from '@timesheet/domain/api/field-errors';
import { useEffect, useRef, useState } from 'react';
import { refreshMe, type Call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { useDrafts, type Drafts } from '@/services/drafts';
import { haptics } from '@/services/haptics';
import { confirm } from '@/services/overlays';
import { useSession } from '@/services/session';
import { earlierWrite, letGo } from '@/services/unresolved-writes';
import { answered, isInDoubt, type Intent, type Request } from '@/services/write';
import { keep, newKey, submit } from '@/services/writes';
import { describeWrite } from '@/utils/describe-write';
import { farDateQuestion } from '@/utils/far-date';
import { useFigureHold } from './useHeldFigures';
import { useLocale } from './useLocale';
import { useOnline } from './useOnline';

export interface SaveOutcomes<Answer> {
  onSaved?(answer: Answer): unknown;
  /** Not called when no answer came. */
  onRefused?(error: ApiError, sent: Request): unknown;
}

export interface SaveOptions<Answer> extends SaveOutcomes<Answer> {
  /** For a saver that writes several things: a lost reply about one never touches another. */
  subject?: string;
  /** What the user has entered, where the request is made from more than that. */
  input?: unknown;
  /** The draft that is saved, in place of `subject` and `input`. It goes once it is known to be saved. */
  draft?: keyof Drafts;
  /** Names the write after its form has closed, where its route does not say enough. */
  title?: string;
  /** Stores the write for the review of what waits, and does not send it. */
  onKept?(): void;
  /** The write that brings what an earlier try saved up to date with this one. */
  amend?(saved: Answer): Call<Answer>;
  /** For a write that the server sends back. Gives the fields that the user's answers add, or nothing if they stop. */
  ask?(): Promise<object | undefined>;
}

/** It may ask the user first, or the server after `showBusy`. Nothing is sent for `undefined`. */
export type MakeRequest<Answer> = (
  showBusy: () => void,
) => Call<Answer> | undefined | Promise<Call<Answer> | undefined>;

export interface Saver {
  /**
   * Checks the body against the route's contract, sends it, and refreshes what is on screen. After a lost reply a request
   * is not made anew for the same input: the stored one goes again.
   */
  save<Answer>(request: Call<Answer> | MakeRequest<Answer>, options?: SaveOptions<Answer>): Promise<void>;
  isSaving: boolean;
  /** False offline and while saving. */
  canSave: boolean;
  error: ApiError | undefined;
  /** The request that the error is about. */
  sent: Request | undefined;
  /** A write got no answer. A read that a question needed leaves nothing in doubt. */
  mayBeSaved: boolean;
  /** Sends the failed request again, if it was a delete. A form sends its own input again. */
  retryDelete?(): void;
  /** Takes a refusal off the screen. An unanswered write stays. */
  clearError(): void;
  /** Leaves unresolved writes to the app's own list, as closing the form does. */
  letGo(): void;
}

/** One form's view of its writes. None is made twice: after a lost reply, only an answered question adds a second one. */
export function useSave(): Saver {
  const locale = useLocale();
  const { t } = locale;
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const holdFigures = useFigureHold();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Pick<Saver, 'error' | 'sent' | 'mayBeSaved' | 'retryDelete'>>();
  const [own] = useState(() => ({ id: newKey(), subjects: new Set<string>(), foundSaved: new Set<string>() }));
  const isUnderWay = useRef(false);
  useEffect(() => () => own.subjects.forEach(letGo), [own]);
  const hasDoubt = (): boolean =>
    [...own.subjects].map((one) => earlierWrite(one)).some((one) => one && isInDoubt(one));

  async function made<Answer>(given: Call<Answer> | MakeRequest<Answer>, subject: string): Promise<Call | undefined> {
    const request = typeof given === 'function' ? await given(() => setIsSaving(true)) : given;
    const today = useSession.getState().me?.today;
    const ofDate = request && today && farDateQuestion(locale, request, today);
    if (ofDate && !(await confirm(ofDate))) return undefined;
    const question = { title: t('common.savedTitle'), message: t('common.savedMessage') };
    const wouldAddSecond = request?.route.creates && own.foundSaved.has(subject);
    if (wouldAddSecond && !(await confirm({ ...question, confirmLabel: t('common.saveAnother') }))) return undefined;
    if (request) own.foundSaved.delete(subject);
    return request;
  }

  /** Throws if the body does not pass its contract. A stored request has passed it already. */
  function aboutOf(
    request: Request,
    subject: string,
    input: string,
    { title, draft }: Pick<SaveOptions<unknown>, 'title' | 'draft'>,
  ): Omit<Intent, keyof Request> {
    const schema = (request as Call).route.body;
    const fields = schema && check(schema, request.body).fields;
    if (fields) throw new ApiError('invalid_input', { fields });
    return { subject, input, label: describeWrite(locale, request, title), isOfDraft: draft !== undefined };
  }

  async function write<Answer>(
    request: Request,
    subject: string,
    input: string,
    options: SaveOptions<Answer>,
  ): Promise<Answer> {
    const about = aboutOf(request, subject, input, options);
    own.subjects.add(subject);
    try {
      return await submit<Answer>(request, about);
    } catch (error) {
      const { code, current } = ApiError.from(error);
      if (code === 'key_reused' && current && options.amend)
        return write(options.amend(current as Answer), subject, input, options);
      const answers = code === 'needs_answer' && (await options.ask?.());
      if (answers) return write({ ...request, body: answered(request, answers) }, subject, input, options);
      if (code === 'key_reused' || code === 'already_saved') own.foundSaved.add(subject);
      throw error;
    }
  }

  async function save<Answer>(
    given: Call<Answer> | MakeRequest<Answer>,
    options: SaveOptions<Answer> = {},
  ): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    const { draft, subject: part = '' } = options;
    const subject = draft ?? `${own.id} ${part}`;
    const input = JSON.stringify((draft ? useDrafts.getState().drafts[draft] : options.input) ?? null);
    const earlier = earlierWrite(subject);
    let [sent, error]: [Request?, ApiError?] = [];
    try {
      const isRepeat = typeof given === 'function' && earlier && isInDoubt(earlier) && earlier.input === input;
      sent = isRepeat ? earlier : await made(given, subject);
      if (!sent) return;
      setFailure(undefined);
      if (options.onKept) {
        if (!(await keep(sent, aboutOf(sent, subject, input, options)))) throw new ApiError('not_kept');
        // The form may go on to another record, which is no second try at this one.
        own.id = newKey();
        return options.onKept();
      }
      setIsSaving(true);
      holdFigures(true);
      const answer = await write(sent, subject, input, options);
      void queryClient.invalidateQueries();
      if (sent.route.access === 'owner') void refreshMe();
      haptics.saved();
      await options.onSaved?.(answer);
    } catch (cause) {
      if (!(cause instanceof ApiError)) throw cause;
      error = cause;
      // A refusal often means that what is on screen is out of date, and a lost reply that it may be.
      if (error.code !== 'invalid_input') void queryClient.invalidateQueries();
      // The company's settings come with the session.
      if (error.code === 'stale_version' || error.code === 'books_closed') await refreshMe();
    } finally {
      isUnderWay.current = false;
      setIsSaving(false);
      holdFigures(hasDoubt());
    }
    if (!error || error.code === 'needs_answer') return;
    const retryDelete = sent?.route.method === 'DELETE' ? () => void save(given, options) : undefined;
    setFailure({ error, sent, retryDelete, mayBeSaved: hasDoubt() });
    if (sent && !error.isIndefinite) options.onRefused?.(error, sent);
  }

  return {
    save,
    isSaving,
    canSave: isOnline && !isSaving,
    error: failure?.error,
    sent: failure?.sent,
    mayBeSaved: failure?.mayBeSaved === true,
    retryDelete: failure?.retryDelete,
    clearError: () => setFailure((last) => (last?.error?.isIndefinite ? last : undefined)),
    letGo() {
      own.subjects.forEach(letGo);
      holdFigures(false);
      setFailure(undefined);
    },
  };
}
