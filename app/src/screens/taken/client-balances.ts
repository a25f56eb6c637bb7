import { negate, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { Client } from '@timesheet/domain/taken/contract';
import { wordBalance } from '@/utils/balance';
import type { Locale } from '@/utils/locale';

/** An advance on one project settles no other, so a client who has both shows both, as Home counts them. */
export function clientBalances(locale: Locale, client: Client): { balance: Money; remark?: string } {
  const { balance, receivable, received_ahead } = client;
  if (signOf(receivable) === 0 || signOf(received_ahead) === 0) return { balance };
  return { balance: receivable, remark: wordBalance(locale, negate(received_ahead), 'collection').text };
}
