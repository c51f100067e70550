/** The permanent unlock. `displayPrice` is formatted by the store in the account's currency. */
export type Product = { displayPrice: string };

/**
 * What the store reports about the permanent unlock. `notOwned` is a confirmation and removes a
 * cached purchase; a response that could be incomplete is `unknown`.
 */
export type Ownership =
  | { state: 'owned'; purchaseToken: string }
  | { state: 'pending' | 'notOwned' | 'unknown' };

export type StoreEntitlement = {
  ownership: Ownership;
  /** Epoch milliseconds, or null if the store reports no trial for this account. */
  trialStartedAtMs: number | null;
};

/** `pending` awaits a payment or an approval; a change event follows when it completes. */
export type BillingResult =
  | { status: 'completed'; entitlement: StoreEntitlement }
  | { status: 'pending' | 'cancelled' };

/** Wraps the step of a request that shows a store dialog, so that its duration is not timed. */
export type DialogRunner = <Value>(showDialog: () => Promise<Value>) => Promise<Value>;

/** `offline`: the store is unreachable. `refused`: the account may not or cannot pay. */
export type BillingErrorCode = 'offline' | 'refused' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The app store. Methods reject with a `BillingError` and have no timeout of their own. */
export type Billing = {
  getProduct(): Promise<Product>;
  /** For an account that has had its trial, completes with the original start time. */
  startTrial(runDialog: DialogRunner): Promise<BillingResult>;
  purchase(runDialog: DialogRunner): Promise<BillingResult>;
  /** May ask the user to sign in, so call it only at the user's request. */
  restore(runDialog: DialogRunner): Promise<BillingResult>;
  /** Never shows a dialog. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports that `getEntitlement` may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};
