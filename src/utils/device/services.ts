import type { Billing } from '../billing/billing';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Clock = { getNow(): Date };

export type Connectivity = {
  checkIsConnected(): Promise<boolean>;
  /** Returns a function that ends the subscription. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
};

/** Everything that the app takes from the device. An entry point hands these to `App`. */
export type Services = {
  billing: Billing;
  storage: KeyValueStorage;
  /** Resolves when the share sheet closes, also if the user dismisses it. */
  share: { shareText(content: { subject: string; text: string }): Promise<void> };
  clipboard: { copyText(text: string): void };
  connectivity: Connectivity;
  /** The device language as a BCP 47 tag such as `de-DE`. */
  locale: { getLanguageTag(): string };
  clock: Clock;
};
