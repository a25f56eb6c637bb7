import { isErrorCode, type ErrorBody, type ErrorCode, type FieldErrors } from '@timesheet/domain/api/errors';
import { isAxiosError } from 'axios';

/** The server's codes, the two ways of getting no answer, the two reasons not to send a write again, and a full device. */
export type ProblemCode = ErrorCode | 'timeout' | 'no_answer' | 'being_sent' | 'too_old_to_tell' | 'not_kept';

export class ApiError extends Error {
  readonly fields: FieldErrors;
  readonly params: Record<string, string>;
  readonly current: unknown;

  constructor(
    readonly code: ProblemCode,
    { fields = {}, params = {}, current }: Partial<ErrorBody> = {},
  ) {
    super(code);
    this.fields = fields;
    this.params = params;
    this.current = current;
  }

  static from(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return new ApiError('server_error');
    const body = error.response?.data;
    if (body?.code && isErrorCode(body.code)) return new ApiError(body.code, body);
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'no_answer');
  }

  /** What was asked for is deleted or no longer permitted, so an earlier answer must not be shown. */
  get isGone(): boolean {
    return this.code === 'not_found' || this.code === 'not_permitted';
  }

  /** The same read may succeed a little later. */
  get mayPass(): boolean {
    return this.isIndefinite || this.code === 'too_many_attempts';
  }

  /** The request may or may not have taken effect, and sending it again is the way to find out. */
  get isIndefinite(): boolean {
    return ['timeout', 'no_answer', 'being_sent', 'server_error', 'database_unavailable'].includes(this.code);
  }
}
