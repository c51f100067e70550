import { BillingError } from './billing';
import { runStoreRequest } from './storeRequest';

function resolveAfter(delayMs: number) {
  return new Promise(resolve => setTimeout(() => resolve('success'), delayMs));
}

async function settleRequest(request: Parameters<typeof runStoreRequest>[0]) {
  const outcome = runStoreRequest(request);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [14_999, 'success'],
  [15_001, 'timeout'],
])('a request of %i ms has the outcome %s', async (durationMs, expected) => {
  expect(await settleRequest(() => resolveAfter(durationMs))).toBe(expected);
});

test('does not time a dialog', async () => {
  expect(await settleRequest(runDialog => runDialog(() => resolveAfter(600_000)))).toBe('success');
});

test('times the step after a dialog', async () => {
  const outcome = await settleRequest(async runDialog => {
    await runDialog(() => resolveAfter(1_000));
    return resolveAfter(16_000);
  });
  expect(outcome).toBe('timeout');
});

test('opens no dialog after the timeout', async () => {
  const showDialog = jest.fn();
  await settleRequest(runDialog => resolveAfter(16_000).then(() => runDialog(showDialog)));
  expect(showDialog).not.toHaveBeenCalled();
});

test.each([
  ['refused', new BillingError('refused', 'Declined')],
  ['failed', new TypeError('Unexpected')],
])('resolves with %s for %s', async (expected, error) => {
  expect(await settleRequest(() => Promise.reject(error))).toBe(expected);
});

test('clears its timer', async () => {
  await runStoreRequest(runDialog => runDialog(async () => 'success'));
  expect(jest.getTimerCount()).toBe(0);
});
