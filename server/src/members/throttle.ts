import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Turns } from '../db/turns';
import { Refusal } from '../refusal';

export interface Attempt {
  /** What is being guessed at. Ten wrong passwords must not block the code that replaces the password. */
  kind: string;
  address: string;
  account: string;
}

const wrongGuesses = ['wrong_credentials', 'wrong_password', 'wrong_code', 'code_for_other_email', 'email_taken'];
const quarterHour = 15 * 60;
// The limiter's timers cannot run for much longer.
const threeWeeks = 21 * 24 * 60 * 60;

/**
 * Counts wrong guesses, and nothing else. The tight limit is on one account from one address, so neither a stranger
 * elsewhere nor a crewmate's typing blocks anyone. The two wide limits spare whoever has signed in from there before.
 */
export class Throttle {
  private readonly byPair = new RateLimiterMemory({ points: 10, duration: quarterHour });
  private readonly byAccount = new RateLimiterMemory({ points: 100, duration: quarterHour });
  private readonly byAddress = new RateLimiterMemory({ points: 1000, duration: quarterHour });
  private readonly provenPairs = new RateLimiterMemory({ points: 1, duration: threeWeeks });
  private readonly turns = new Turns(1);

  constructor(private readonly kinds: readonly string[]) {}

  /** A pair's attempts take turns, so that guesses sent together are counted like any others. */
  run<Result>(attempt: Attempt, check: () => Promise<Result>): Promise<Result> {
    const pair = `${attempt.address} ${attempt.account}`;
    return this.turns.run(pair, () => this.runCounted(attempt, pair, check));
  }

  private async runCounted<Result>(attempt: Attempt, pair: string, check: () => Promise<Result>): Promise<Result> {
    const limits: [RateLimiterMemory, string][] = [[this.byPair, `${attempt.kind} ${pair}`]];
    if (!(await this.provenPairs.get(pair))) {
      limits.push([this.byAccount, `${attempt.kind} ${attempt.account}`], [this.byAddress, attempt.address]);
    }
    for (const [limiter, key] of limits) {
      if ((await limiter.get(key))?.remainingPoints === 0) throw new Refusal('too_many_attempts');
    }
    try {
      const result = await check();
      await this.provenPairs.set(pair, 1, threeWeeks);
      for (const kind of this.kinds) await this.byPair.delete(`${kind} ${pair}`);
      return result;
    } catch (error) {
      if (error instanceof Refusal && wrongGuesses.includes(error.code)) {
        for (const [limiter, key] of limits) await limiter.penalty(key);
      }
      throw error;
    }
  }
}
