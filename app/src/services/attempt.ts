import { getRandomBytes } from 'expo-crypto';
import { send, type Call } from './api';
import { ApiError } from './api-error';

// Browsers offer `randomUUID` only over HTTPS, and an office network may have none.
const newKey = (): string => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

const isCode = (error: unknown, code: ApiError['code']): boolean => error instanceof ApiError && error.code === code;

/** Every try at one write. They share an idempotency key, so the server makes at most one of them. */
export class Attempt {
  /** An earlier try turned out to be saved, and the later ones were not. */
  wasSaved = false;
  private key = newKey();
  private unanswered: Call[] = [];

  /** With `amend`, a try that differs from one that was saved unseen becomes a change to what that one saved. */
  async send<Answer>(request: Call<Answer>, amend?: (saved: Answer) => Call<Answer>): Promise<Answer> {
    try {
      return await send(request, { idempotencyKey: this.key });
    } catch (error) {
      if (ApiError.from(error).isIndefinite) this.unanswered.push(request);
      if (amend && isCode(error, 'key_reused')) {
        const amendment = amend((await this.firstAnswer()) as Answer);
        [this.key, this.unanswered] = [newKey(), []];
        return this.send(amendment);
      }
      this.wasSaved = isCode(error, 'key_reused') || isCode(error, 'already_saved');
      throw error;
    }
  }

  /** The key is spent, so sending a try again writes nothing: the one that was saved gets its answer. */
  private async firstAnswer(): Promise<unknown> {
    for (const request of this.unanswered) {
      try {
        return await send(request, { idempotencyKey: this.key });
      } catch (error) {
        if (!isCode(error, 'key_reused')) throw error;
      }
    }
    throw new ApiError('key_reused');
  }
}
