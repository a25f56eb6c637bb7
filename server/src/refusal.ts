import { errors, type ErrorBody, type ErrorCode } from '@timesheet/domain/api/errors';

type Details = Pick<ErrorBody, 'fields' | 'params' | 'current'>;

/** Ends a request with one of the API's errors, and rolls its transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(errors[code][1].replace(/%\{(\w+)\}/g, (_, name: string) => details.params?.[name] ?? ''));
  }

  static at(field: string, code: ErrorCode, params?: Details['params']): Refusal {
    return new Refusal(code, { fields: { [field]: code }, params });
  }

  get status(): number {
    return errors[this.code][0];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}
