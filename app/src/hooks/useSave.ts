import { useQueryClient } from '@tanstack/react-query';
import { check } from '@timesheet/domain/api/field-errors';
import { getRandomBytes } from 'expo-crypto';
import { useRef, useState } from 'react';
import { refreshMe, send, type Call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { haptics } from '@/services/haptics';
import { useOnline } from './useOnline';

export interface SaveOutcomes<Answer> {
  onSaved?(answer: Answer): unknown;
  onRefused?(error: ApiError): unknown;
}

export interface Saver {
  /** Checks the body against the route's contract, sends it, and refreshes what is on screen. */
  save<Answer>(request: Call<Answer>, outcomes?: SaveOutcomes<Answer>): Promise<void>;
  /** Sends the last request again, unchanged. */
  retry(): void;
  isSaving: boolean;
  /** False offline and while saving. */
  canSave: boolean;
  error: ApiError | undefined;
  clearError(): void;
}

// Browsers offer `randomUUID` only over HTTPS, and an office network may have none.
const newKey = (): string => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** One form's writes. Its idempotency key lasts until the server says that a write was made, so none is made twice. */
export function useSave(): Saver {
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<ApiError>();
  const attempt = useRef<{ key?: string; underWay?: boolean; repeat?(): Promise<void> }>({});

  async function save<Answer>(request: Call<Answer>, outcomes: SaveOutcomes<Answer> = {}): Promise<void> {
    if (attempt.current.underWay) return;
    const key = attempt.current.key ?? newKey();
    attempt.current = { key, underWay: true, repeat: () => save(request, outcomes) };
    setError(undefined);
    setIsSaving(true);
    let refusal: ApiError | undefined;
    try {
      const fields = request.route.body && check(request.route.body, request.body).fields;
      if (fields) throw new ApiError('invalid_input', { fields });
      const answer = await send(request, { idempotencyKey: key });
      attempt.current.key = undefined;
      void queryClient.invalidateQueries();
      if (request.route.access === 'owner') void refreshMe();
      haptics.saved();
      await outcomes.onSaved?.(answer);
    } catch (cause) {
      if (!(cause instanceof ApiError)) throw cause;
      refusal = cause;
    } finally {
      attempt.current.underWay = false;
      setIsSaving(false);
    }
    if (!refusal) return;
    if (refusal.code === 'key_reused' || refusal.code === 'already_saved') attempt.current.key = undefined;
    // A refusal often means that what is on screen is out of date, and a lost reply that it may be.
    if (refusal.code !== 'invalid_input') void queryClient.invalidateQueries();
    setError(refusal);
    outcomes.onRefused?.(refusal);
  }

  return {
    save,
    retry: () => void attempt.current.repeat?.(),
    isSaving,
    canSave: isOnline && !isSaving,
    error,
    clearError: () => setError(undefined),
  };
}
