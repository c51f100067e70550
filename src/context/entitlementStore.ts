import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Billing, DialogRunner, Product, StoreEntitlement } from '../utils/billing/billing';
import {
  advanceTrial,
  applyStoreEntitlement,
  type EntitlementRecord,
  type EntitlementStatus,
  FREE_ENTITLEMENT_RECORD,
  getEntitlementStatus,
  getTrialDaysLeft,
} from '../utils/billing/entitlement';
import { type RequestFailure, runStoreRequest } from '../utils/billing/storeRequest';
import type { Clock, Connectivity } from '../utils/device/services';
import type { SingletonRecord } from '../utils/storage/singletonRecord';

const TRIAL_CHECK_INTERVAL_MS = 60_000;

export type BillingOutcome =
  | RequestFailure
  | 'success'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'trialUsed';

type DerivedEntitlement = {
  entitlementRecord: EntitlementRecord;
  status: EntitlementStatus;
  /** True during the trial and after a purchase. */
  hasPro: boolean;
  trialDaysLeft: number;
};

/** No action rejects. */
export type EntitlementState = DerivedEntitlement & {
  /** Null until `loadProduct` has succeeded. */
  product: Product | null;
  /** True while a purchase awaits a payment or an approval. */
  isPurchasePending: boolean;
  /** Keeps the state current until the returned function is called. */
  startMonitoring(): () => void;
  /** Checks the trial against the clock, then queries the store. A failure changes nothing. */
  refresh(): Promise<void>;
  loadProduct(): Promise<BillingOutcome>;
  startTrial(): Promise<BillingOutcome>;
  purchase(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
};

export type EntitlementStore = StoreApi<EntitlementState>;

type Dependencies = {
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  record: SingletonRecord<EntitlementRecord>;
  /** The result of `record.load()`. */
  cached: EntitlementRecord | null;
};

function deriveEntitlement(entitlementRecord: EntitlementRecord): DerivedEntitlement {
  const status = getEntitlementStatus(entitlementRecord);
  return {
    entitlementRecord,
    status,
    hasPro: status === 'pro' || status === 'trial',
    trialDaysLeft: getTrialDaysLeft(entitlementRecord),
  };
}

export function createEntitlementStore(dependencies: Dependencies): EntitlementStore {
  const { billing, clock, connectivity, record, cached } = dependencies;
  const getNowMs = (): number => clock.getNow().getTime();

  return createStore<EntitlementState>((set, get) => {
    let savedRecord = cached ?? FREE_ENTITLEMENT_RECORD;
    // Responses can arrive out of order: a query from before a purchase must not remove it.
    let sequenceNumber = 0;
    let ownershipSequenceNumber = 0;

    function setRecord(nextRecord: EntitlementRecord): void {
      if (JSON.stringify(nextRecord) !== JSON.stringify(savedRecord)) {
        savedRecord = nextRecord;
        set(deriveEntitlement(nextRecord));
        record.save(nextRecord);
      }
    }

    function checkTrial(): void {
      setRecord(advanceTrial(get().entitlementRecord, getNowMs()));
    }

    function applyResponse(response: StoreEntitlement, responseNumber = ++sequenceNumber): void {
      const isStale = responseNumber < ownershipSequenceNumber;
      const ownership = isStale ? ({ state: 'unknown' } as const) : response.ownership;
      setRecord(
        applyStoreEntitlement(get().entitlementRecord, { ...response, ownership }, getNowMs()),
      );
      if (ownership.state !== 'unknown') {
        ownershipSequenceNumber = responseNumber;
        set({ isPurchasePending: ownership.state === 'pending' });
      }
    }

    async function refresh(): Promise<void> {
      checkTrial();
      const queryNumber = ++sequenceNumber;
      await runStoreRequest(async () => applyResponse(await billing.getEntitlement(), queryNumber));
    }

    function startMonitoring(): () => void {
      const unsubscribeFromBilling = billing.subscribe(refresh);
      const unsubscribeFromConnectivity = connectivity.subscribe(isConnected => {
        if (isConnected) {
          refresh();
        }
      });
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          refresh();
        } else {
          checkTrial();
        }
      });
      const trialTimer = setInterval(checkTrial, TRIAL_CHECK_INTERVAL_MS);
      refresh();
      return () => {
        unsubscribeFromBilling();
        unsubscribeFromConnectivity();
        appStateSubscription.remove();
        clearInterval(trialTimer);
      };
    }

    function runOnline(
      request: (runDialog: DialogRunner) => Promise<BillingOutcome>,
    ): Promise<BillingOutcome> {
      return runStoreRequest(async runDialog =>
        (await connectivity.checkIsConnected()) ? request(runDialog) : 'offline',
      );
    }

    function loadProduct(): Promise<BillingOutcome> {
      return runOnline(async () => {
        set({ product: await billing.getProduct() });
        return 'success';
      });
    }

    async function startTrial(): Promise<BillingOutcome> {
      checkTrial();
      if (get().status !== 'free') {
        return get().hasPro ? 'success' : 'trialUsed';
      }
      return runOnline(async runDialog => {
        const result = await billing.startTrial(runDialog);
        if (result.status !== 'completed') {
          return result.status;
        }
        applyResponse(result.entitlement);
        return get().hasPro ? 'success' : 'trialUsed';
      });
    }

    function purchase(): Promise<BillingOutcome> {
      return runOnline(async runDialog => {
        const result = await billing.purchase(runDialog);
        if (result.status === 'pending') {
          applyResponse({ ownership: { state: 'pending' }, trialStartedAtMs: null });
        }
        if (result.status !== 'completed') {
          return result.status;
        }
        applyResponse(result.entitlement);
        return 'success';
      });
    }

    function restore(): Promise<BillingOutcome> {
      const hasProAtStart = get().hasPro;
      return runOnline(async runDialog => {
        const result = await billing.restore(runDialog);
        if (result.status !== 'completed') {
          return result.status;
        }
        applyResponse(result.entitlement);
        const { state } = result.entitlement.ownership;
        const isTrialRestored = !hasProAtStart && get().hasPro;
        if (state === 'owned' || isTrialRestored) {
          return 'success';
        }
        return state === 'pending' ? 'pending' : 'nothingToRestore';
      });
    }

    return {
      ...deriveEntitlement(advanceTrial(savedRecord, getNowMs())),
      product: null,
      isPurchasePending: false,
      startMonitoring,
      refresh,
      loadProduct,
      startTrial,
      purchase,
      restore,
    };
  });
}
