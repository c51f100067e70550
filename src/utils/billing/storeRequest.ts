import { BillingError, type BillingErrorCode, type DialogRunner } from './billing';

const STORE_TIMEOUT_MS = 15_000;

export type RequestFailure = BillingErrorCode | 'timeout';

/**
 * Runs `request` and resolves with its outcome or with a failure code; never rejects. The timeout
 * is suspended while a store dialog is open. After a timeout `request` keeps running, so that it
 * can apply a late result, but it can no longer open a dialog.
 */
export function runStoreRequest<Outcome>(
  request: (runDialog: DialogRunner) => Promise<Outcome>,
): Promise<Outcome | RequestFailure> {
  return new Promise(resolve => {
    let hasTimedOut = false;
    let timer = startTimer();

    function startTimer(): ReturnType<typeof setTimeout> {
      return setTimeout(() => {
        hasTimedOut = true;
        resolve('timeout');
      }, STORE_TIMEOUT_MS);
    }

    async function runDialog<Value>(showDialog: () => Promise<Value>): Promise<Value> {
      if (hasTimedOut) {
        throw new BillingError('failed', `The request exceeded ${STORE_TIMEOUT_MS} ms.`);
      }
      clearTimeout(timer);
      try {
        return await showDialog();
      } finally {
        timer = startTimer();
      }
    }

    request(runDialog)
      .catch((error: unknown) => (error instanceof BillingError ? error.code : 'failed'))
      .then(outcome => {
        clearTimeout(timer);
        resolve(outcome);
      });
  });
}
