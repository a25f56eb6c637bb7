// Which stored writes an open form answers for, and which the app has to tell its user of.
import { limits } from '@timesheet/domain/api/fields';
import { create } from 'zustand';
import { requestTimeout } from './api';
import { useDrafts, type Drafts } from './drafts';
import { isInDoubt, isSameRequest, type Request, type Write } from './write';

const openedAt = Date.now();
/** A day short of the server's memory, for a clock that drifts. */
const answersLast = (limits.answerDays - 1) * 24 * 60 * 60 * 1000;

/** By subject, the writes that an open form of this window answers for. The app lists all the others. */
export const useHeldWrites = create<Record<string, Write | undefined>>(() => ({}));

export const hold = (subject: string, write: Write | undefined): void =>
  useHeldWrites.setState(({ [subject]: _, ...others }) => (write ? { ...others, [subject]: write } : others), true);

/** Its form has closed, or has moved on to something else. */
export const letGo = (subject: string): void => hold(subject, undefined);

/** Some window may still be waiting for its answer. */
export const isUnderWay = ({ state, sentAt }: Write): boolean =>
  state === 'sending' && Math.abs(Date.now() - sentAt) < requestTimeout + 2000;

/** It was sent since this window opened, so its sender is most likely still there to hear. */
export const isBeingWatched = (write: Write): boolean => isUnderWay(write) && write.sentAt > openedAt;

export const isTooOld = (write: Write): boolean => isInDoubt(write) && Date.now() - write.doubtedSince > answersLast;

/** A draft that has changed or gone since its write was refused is the newer word. */
export const isOutdated = (drafts: Drafts, { state, isOfDraft, subject, input }: Write): boolean =>
  state === 'unsaved' && isOfDraft && JSON.stringify(drafts[subject as keyof Drafts]) !== input;

export const storedWrites = (drafts: Drafts): Write[] =>
  Object.entries(drafts)
    .flatMap(([name, write]) => (write && name.startsWith('write/') ? (write as Write) : []))
    .sort((one, other) => one.sentAt - other.sentAt);

/** What the user is to be told of, oldest first. */
export const listedWrites = (drafts: Drafts, held: Record<string, Write | undefined>): Write[] =>
  storedWrites(drafts).filter(
    (write) =>
      held[write.subject]?.key !== write.key && (write.isKept || !isBeingWatched(write)) && !isOutdated(drafts, write),
  );

/** The write that a save of this subject would carry on. */
export const earlierWrite = (subject: string, request?: Request): Write | undefined =>
  useHeldWrites.getState()[subject] ??
  storedWrites(useDrafts.getState().drafts).find(
    (write) =>
      (isInDoubt(write) || write.state === 'unsaved') &&
      (write.subject === subject || (request !== undefined && isSameRequest(write, request))),
  );
