import { useQueryClient } from '@tanstack/react-query';
import { check } from '@timesheet/domain/api/field-errors';
import { useRef, useState } from 'react';
import { refreshMe, type Call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { Attempt } from '@/services/attempt';
import { haptics } from '@/services/haptics';
import { confirm } from '@/services/overlays';
import { useLocale } from './useLocale';
import { useOnline } from './useOnline';

export interface SaveOutcomes<Answer> {
  onSaved?(answer: Answer): unknown;
  onRefused?(error: ApiError): unknown;
}

export interface SaveOptions<Answer> extends SaveOutcomes<Answer> {
  /** For a saver that writes several things, such as days: a lost reply about one never touches another. */
  subject?: string;
  /** The write that brings what an earlier attempt saved up to date with this one. */
  amend?(saved: Answer): Call<Answer>;
}

export interface Saver {
  /** Checks the body against the route's contract, sends it, and refreshes what is on screen. */
  save<Answer>(request: Call<Answer>, options?: SaveOptions<Answer>): Promise<void>;
  isSaving: boolean;
  /** False offline and while saving. */
  canSave: boolean;
  error: ApiError | undefined;
  /** Sends the failed request again, if it was a delete. A form sends its own input again. */
  retryDelete?(): void;
  clearError(): void;
}

/** The write may have been made. A refreshed balance might then hold it already, and a preview would count it twice. */
export const isInDoubt = ({ isSaving, error }: Saver): boolean => isSaving || error?.isIndefinite === true;

/** For the time that a form asks the server something on its way to saving. */
export const asBusy = (saver: Saver): Saver => ({ ...saver, isSaving: true, canSave: false });

/** One form's writes. None is made twice: after a lost reply, only an answered question adds a second one. */
export function useSave(): Saver {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Pick<Saver, 'error' | 'retryDelete'>>();
  const [attempts] = useState(() => new Map<string, Attempt>());
  const isUnderWay = useRef(false);

  async function write<Answer>(request: Call<Answer>, { subject = '', amend }: SaveOptions<Answer>): Promise<Answer> {
    const fields = request.route.body && check(request.route.body, request.body).fields;
    if (fields) throw new ApiError('invalid_input', { fields });
    const attempt = attempts.get(subject) ?? new Attempt();
    attempts.set(subject, attempt);
    const answer = await attempt.send(request, amend);
    attempts.delete(subject);
    return answer;
  }

  async function isWanted({ route }: Call, subject = ''): Promise<boolean> {
    if (!attempts.get(subject)?.wasSaved) return true;
    const question = { title: t('common.savedTitle'), message: t('common.savedMessage') };
    if (route.creates && !(await confirm({ ...question, confirmLabel: t('common.saveAnother') }))) return false;
    attempts.delete(subject);
    return true;
  }

  async function save<Answer>(request: Call<Answer>, options: SaveOptions<Answer> = {}): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    let refusal: ApiError | undefined;
    try {
      if (!(await isWanted(request, options.subject))) return;
      setFailure(undefined);
      setIsSaving(true);
      const answer = await write(request, options);
      void queryClient.invalidateQueries();
      if (request.route.access === 'owner') void refreshMe();
      haptics.saved();
      await options.onSaved?.(answer);
    } catch (cause) {
      if (!(cause instanceof ApiError)) throw cause;
      refusal = cause;
      // A refusal often means that what is on screen is out of date, and a lost reply that it may be.
      if (refusal.code !== 'invalid_input') void queryClient.invalidateQueries();
      // The company's settings come with the session.
      if (refusal.code === 'stale_version' || refusal.code === 'books_closed') await refreshMe();
    } finally {
      isUnderWay.current = false;
      setIsSaving(false);
    }
    if (!refusal) return;
    setFailure({
      error: refusal,
      retryDelete: request.route.method === 'DELETE' ? () => void save(request, options) : undefined,
    });
    options.onRefused?.(refusal);
  }

  return {
    save,
    isSaving,
    canSave: isOnline && !isSaving,
    error: failure?.error,
    retryDelete: failure?.retryDelete,
    clearError: () => setFailure(undefined),
  };
}
