import { createStore, type StoreApi } from 'zustand/vanilla';

export type MessageState = {
  /** `id` tells two messages with the same text apart. */
  message: { id: number; text: string } | null;
  /** A message then appears above the total bar instead of covering it. */
  isTotalBarVisible: boolean;
  showMessage(text: string): void;
  dismissMessage(): void;
};

/** The short confirmation at the bottom of the screen. */
export function createMessageStore(): StoreApi<MessageState> {
  let messageCount = 0;
  return createStore<MessageState>(set => ({
    message: null,
    isTotalBarVisible: false,
    showMessage: text => set({ message: { id: ++messageCount, text } }),
    dismissMessage: () => set({ message: null }),
  }));
}
