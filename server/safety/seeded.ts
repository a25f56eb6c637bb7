import fc from 'fast-check';
import { money } from './ledger-model';

export const dayAt = (offset) => new Date(Date.UTC(2026, 8, 20 + offset)).toISOString().slice(0, 10);

/** The same choices on every run, unless `LEDGER_SEED` asks for others. */
export function randomFrom(daysPassed) {
  const seed = Number(process.env.LEDGER_SEED ?? 20_270_106);
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 150_000 });
  const upTo = (most) => numbers.pop() % (most + 1);
  return {
    upTo,
    chance: (percent) => upTo(99) < percent,
    pick: (choices) => choices[upTo(Math.max(choices.length - 1, 0))],
    amount: () => money(BigInt(1 + upTo(500_000))),
    pastDay: () => dayAt(daysPassed() - upTo(60)),
  };
}
