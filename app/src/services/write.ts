// A write as the device stores it. Later releases must read this shape.
import type { Route } from '@timesheet/domain/api/route';
import type { Entry } from '@timesheet/domain/timesheet/contract';
import type { ProblemCode } from './api-error';

export interface Request {
  route: Pick<Route, 'method' | 'path' | 'access'>;
  id?: string;
  query?: object;
  body?: unknown;
}

export interface Intent extends Request {
  /** What it is about: one form's record, or a draft. A subject has at most one unresolved write. */
  subject: string;
  /** Whether the subject is a draft's name. */
  isOfDraft: boolean;
  /** What the user had entered, as JSON. The same input sends the same request again. */
  input: string;
  /** Names it to its user: "Expense (₺750.00, Nails)". */
  label: string;
  /** It belongs to the review of what waits on the device. */
  isKept?: boolean;
}

export interface Write extends Intent {
  key: string;
  /** `waiting` has never been sent. `unanswered` may have been made. So may `unknown`, which is too old for the server to tell. */
  state: 'waiting' | 'sending' | 'unanswered' | 'unknown' | 'unsaved' | 'saved';
  sentAt: number;
  /** When the earliest try that may have been made was sent. */
  doubtedSince: number;
  /** An earlier try had another request, and may be the one that was made. */
  wasChanged: boolean;
  /** Why it was refused. */
  problem?: { code: ProblemCode; params: Record<string, string> };
  /** Days that the save passed over. */
  skipped?: Pick<Entry, 'staff_name' | 'date'>[];
}

export const nameOf = ({ key }: Write): `write/${string}` => `write/${key}`;

export const isInDoubt = ({ state }: Write): boolean => state === 'sending' || state === 'unanswered';

/** Saved as it was entered, with nothing left to tell. */
export const isSettledWell = ({ state, wasChanged, skipped }: Write): boolean =>
  state === 'saved' && !wasChanged && !skipped?.length;

export const requestOf = ({ route: { method, path, access }, id, query, body }: Request): Request => ({
  route: { method, path, access },
  ...{ id, query, body },
});

export const isSameRequest = (one: Request, other: Request): boolean =>
  JSON.stringify(requestOf(one)) === JSON.stringify(requestOf(other));

/** The body of a write that is not to be sent back for a question again. */
export const answered = ({ body }: Request, answers?: object): object => ({
  ...(body as object),
  ask_first: undefined,
  ...answers,
});

/** Such a write lasts only while the app runs. */
export const hasSecret = ({ body }: Request): boolean =>
  Object.keys(body ?? {}).some((field) => /(^|_)(password|code)$/.test(field));
