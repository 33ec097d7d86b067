export const MAX_RETRIES = 5;
const FIRST_WAIT_MS = 1000;

/** A failure that says nothing against the request itself. Being offline is not one: it uses up no retries. */
export const isPassingFailure = (error) => error.timeout || error.status >= 500 || error.status === 429;

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Runs `call`, and again after about 1, 2, 4, 8 and 16 seconds while it ends in a 5xx, a 429 or a timeout. */
export async function withRetries(call, { sleep = pause, onRetry } = {}) {
  for (let retry = 1; ; retry++) {
    try {
      return await call();
    } catch (error) {
      if (!isPassingFailure(error) || retry > MAX_RETRIES) throw error;
      onRetry?.(retry);
      // Uneven waits keep a whole class from returning at the same instant.
      await sleep(FIRST_WAIT_MS * 2 ** (retry - 1) * (0.75 + Math.random() / 2));
    }
  }
}
