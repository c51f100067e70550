import { millisecondsInDay } from 'date-fns/constants';
import {
  type Billing,
  BillingError,
  type BillingResult,
  type DialogRunner,
  type StoreEntitlement,
} from '../src/utils/billing/billing';
import { type EntitlementStatus, TRIAL_DAY_COUNT } from '../src/utils/billing/entitlement';
import type { Clock, Connectivity } from '../src/utils/device/services';

const DISPLAY_PRICE = '29,99\u00a0€';
const PURCHASE_TOKEN = 'fake-purchase-token';

/**
 * `timeout` and `fail` apply to every request. `cancel` applies to a trial, purchase or restore,
 * `refuse` and `pending` to a purchase. A request under `timeout` stays unanswered until the
 * behavior changes.
 */
export const FAKE_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'timeout',
  'fail',
  'refuse',
] as const;

export type FakeBehavior = (typeof FAKE_BEHAVIORS)[number];

/** The store account, serializable as JSON. */
export type FakeAccountState = {
  purchaseState: 'notOwned' | 'pending' | 'owned';
  trialStartedAtMs: number | null;
};

export type FakeBilling = Billing & {
  getBehavior(): FakeBehavior;
  setBehavior(behavior: FakeBehavior): void;
  approvePendingPurchase(): void;
  refundPurchase(): void;
  getAccountState(): FakeAccountState;
  setAccountState(changes: Partial<FakeAccountState>): void;
  /**
   * Emits the change event, as every change of the account does. Call it after moving a fake
   * clock, so that the app checks the trial immediately.
   */
  emitChange(): void;
};

type Options = { clock: Clock; connectivity: Connectivity; account?: EntitlementStatus };

function createAccountState(account: EntitlementStatus, nowMs: number): FakeAccountState {
  const trialStartsMs = {
    free: null,
    trial: nowMs,
    trialExpired: nowMs - (TRIAL_DAY_COUNT + 1) * millisecondsInDay,
    pro: null,
  };
  return {
    purchaseState: account === 'pro' ? 'owned' : 'notOwned',
    trialStartedAtMs: trialStartsMs[account],
  };
}

export function createFakeBilling({ clock, connectivity, account = 'free' }: Options): FakeBilling {
  let accountState = createAccountState(account, clock.getNow().getTime());
  let behavior: FakeBehavior = 'succeed';
  const listeners = new Set<() => void>();
  const blockedRequests: Array<() => void> = [];

  function emitChange(): void {
    listeners.forEach(listener => listener());
  }

  function updateAccount(changes: Partial<FakeAccountState>): void {
    accountState = { ...accountState, ...changes };
    emitChange();
  }

  function readEntitlement(): StoreEntitlement {
    const { purchaseState: state, trialStartedAtMs } = accountState;
    return {
      ownership: state === 'owned' ? { state, purchaseToken: PURCHASE_TOKEN } : { state },
      trialStartedAtMs,
    };
  }

  async function connectToStore(): Promise<void> {
    if (!(await connectivity.checkIsConnected())) {
      throw new BillingError('offline', 'The fake connectivity is disconnected.');
    }
    if (behavior === 'timeout') {
      await new Promise<void>(resolve => blockedRequests.push(resolve));
    }
    if (behavior === 'fail') {
      throw new BillingError('failed', 'The fake behavior is "fail".');
    }
  }

  async function runTransaction(
    runDialog: DialogRunner,
    confirmTransaction: () => BillingResult,
  ): Promise<BillingResult> {
    await connectToStore();
    return runDialog(async () =>
      behavior === 'cancel' ? { status: 'cancelled' } : confirmTransaction(),
    );
  }

  function completeTransaction(): BillingResult {
    return { status: 'completed', entitlement: readEntitlement() };
  }

  function confirmTrial(): BillingResult {
    updateAccount({ trialStartedAtMs: accountState.trialStartedAtMs ?? clock.getNow().getTime() });
    return completeTransaction();
  }

  function confirmPurchase(): BillingResult {
    if (behavior === 'refuse') {
      throw new BillingError('refused', 'The fake behavior is "refuse".');
    }
    if (behavior === 'pending' && accountState.purchaseState !== 'owned') {
      updateAccount({ purchaseState: 'pending' });
      return { status: 'pending' };
    }
    updateAccount({ purchaseState: 'owned' });
    return completeTransaction();
  }

  return {
    async getProduct() {
      await connectToStore();
      return { displayPrice: DISPLAY_PRICE };
    },
    startTrial: runDialog => runTransaction(runDialog, confirmTrial),
    purchase: runDialog => runTransaction(runDialog, confirmPurchase),
    restore: runDialog => runTransaction(runDialog, completeTransaction),
    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getBehavior: () => behavior,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
      if (behavior !== 'timeout') {
        blockedRequests.splice(0).forEach(resumeRequest => resumeRequest());
      }
    },
    approvePendingPurchase() {
      if (accountState.purchaseState === 'pending') {
        updateAccount({ purchaseState: 'owned' });
      }
    },
    refundPurchase: () => updateAccount({ purchaseState: 'notOwned' }),
    getAccountState: () => accountState,
    setAccountState: updateAccount,
    emitChange,
  };
}
