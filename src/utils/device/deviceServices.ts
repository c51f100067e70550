import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import Share from 'react-native-share';
import type { Services } from './services';

// By default NetInfo probes a web address on iOS. The app makes no request of its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The device adapters except billing, which the entry point adds. */
export const deviceServices: Omit<Services, 'billing'> = {
  storage: createAsyncStorage('streitwerk'),
  share: {
    async shareText({ subject, text }) {
      await Share.open({ subject, message: text, failOnCancel: false });
    },
  },
  clipboard: { copyText: text => Clipboard.setString(text) },
  // `isConnected` is null while unknown; a store request is then worth trying.
  connectivity: {
    checkIsConnected: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  },
  locale: { getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale },
  clock: { getNow: () => new Date() },
};
