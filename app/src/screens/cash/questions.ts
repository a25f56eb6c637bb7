// What a movement is asked about before it is saved. Both questions read the server afresh, since they are about what
// someone else has just done.
import { movementRoutes, type Movement, type NewMovement } from '@timesheet/domain/cash/contract';
import { countRoutes } from '@timesheet/domain/cash/counts';
import { standsBefore, type Flow } from '@timesheet/domain/cash/effects';
import { hasMoved, isPaymentKind } from '@timesheet/domain/cash/rules';
import { signOf, type Money } from '@timesheet/domain/money/decimal';
import { call, send } from '@/services/api';
import { ask, confirm, type Question } from '@/services/overlays';
import { isInDoubt, type Write } from '@/services/write';
import { dismiss, retry } from '@/services/writes';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { wordDifference } from './describe-movement';
import { flowOf, type MovementValues } from './movement-values';
import { partyRoutes } from './usePartyStanding';

type Saving = Flow & { id?: string } & Pick<NewMovement, 'ref_id' | 'expected_balance' | 'expected_earned'>;

/** The standing movements that it would repeat, as far as the member may see them. */
async function repeatsOf({ id, kind, direction, amount, date, ref_id, cash_account_id }: Saving): Promise<Movement[]> {
  const whose = isPaymentKind(kind)
    ? ref_id && { ref_id }
    : kind === 'other_expense' && cash_account_id && { cash_account_id };
  if (!whose) return [];
  const { items } = await send(call(movementRoutes.list, { query: { ...whose, kind, amount, from: date, to: date } }));
  return items.filter((other) => other.id !== id && other.direction === direction);
}

async function repeatQuestion({ t, money, day }: Locale, movement: Saving): Promise<Question | undefined> {
  const lines = (await repeatsOf(movement)).map((other) =>
    joinFacts(
      other.advance ? t('cash.advance') : t(`movementKinds.${other.kind}`),
      other.party_name,
      money(other.amount),
      day(other.date),
      other.description,
      other.created_by_name && t('cash.enteredBy', { name: other.created_by_name }),
    ),
  );
  if (lines.length === 0) return undefined;
  return { title: t('cash.repeatTitle'), message: lines.join('\n'), confirmLabel: t('common.saveAnother') };
}

/** For a movement that would stand after a count of its day which has a difference. */
async function countQuestion(locale: Locale, movement: Flow): Promise<Question | undefined> {
  const { date, cash_account_id, other_account_id } = movement;
  if (movement.already_counted) return undefined;
  const { items } = await send(call(countRoutes.list, { query: { from: date, to: date } }));
  const count = items.find(
    (one) =>
      [cash_account_id, other_account_id].includes(one.cash_account_id) &&
      signOf(one.difference) !== 0 &&
      !standsBefore(movement, one),
  );
  if (!count) return undefined;
  const { t, instant } = locale;
  const found = wordDifference(locale, count.difference);
  return {
    title: t('cash.count.whenTitle'),
    message: t('cash.count.whenMessage', { time: instant(count.created_at), found }),
    confirmLabel: t('cash.count.after'),
    alternativeLabel: t('cash.count.before'),
  };
}

async function isOnStaleBalance({ kind, ref_id, ...expected }: Saving): Promise<boolean> {
  if (!isPaymentKind(kind) || !ref_id || !expected.expected_balance) return false;
  const { balance, earned } = await send<{ balance: Money | null; earned?: Money | null }>(
    call(partyRoutes[kind], { id: ref_id }),
  );
  return balance !== null && hasMoved(expected, { balance, earned });
}

/** The fields that the answers add to the body, or nothing if the user stops. */
export async function askAboutMovement(
  locale: Locale,
  movement: Saving,
  { mayRepeat = true, isPlaced = false } = {},
): Promise<{ before_count?: true } | undefined> {
  const [ofRepeat, ofCount] = await Promise.all([
    mayRepeat && repeatQuestion(locale, movement),
    !isPlaced && countQuestion(locale, movement),
  ]);
  // It is about to be refused with the fresh balance, and would then be asked about a second time.
  if ((ofRepeat || ofCount) && (await isOnStaleBalance(movement))) return {};
  if (ofRepeat && !(await confirm(ofRepeat))) return undefined;
  const reply = ofCount && (await ask(ofCount));
  if (reply === 'cancel') return undefined;
  return reply === 'alternative' ? { before_count: true } : {};
}

/**
 * What a new movement's body adds. The server sends one back if there may be a question, so the usual one needs no read.
 * One that waits on the device is asked about in the review, and stands at the time that it was kept.
 */
export const sendingFields = (isKept: boolean): { kept_at: string } | { ask_first: true } =>
  isKept ? { kept_at: new Date().toISOString() } : { ask_first: true };

/** For a new movement that the server has sent back. */
export async function askAboutNew(
  locale: Locale,
  values: MovementValues,
  ref_id?: string,
): Promise<object | undefined> {
  const flow = flowOf(values);
  return flow && askAboutMovement(locale, { ...flow, ref_id });
}

/** Sends a kept write from the review, unless its user finds that someone else has entered it meanwhile. */
export async function sendKept(locale: Locale, write: Write): Promise<Write | undefined> {
  if (write.route.path !== movementRoutes.create.path || isInDoubt(write)) return retry(write);
  const movement = write.body as NewMovement;
  const question = await repeatQuestion(locale, movement);
  const reply =
    question &&
    (await ask({
      ...question,
      message: `${question.message}\n\n${locale.t('cash.yours', { what: write.label })}`,
      alternativeLabel: locale.t('writes.discard'),
    }));
  if (reply === 'alternative') await dismiss(write);
  if (reply && reply !== 'confirm') return undefined;
  // One that was kept after a try without an answer stands at the time of that try.
  return retry(write, { kept_at: movement.kept_at ?? new Date(write.doubtedSince).toISOString() });
}
