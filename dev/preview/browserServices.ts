/// <reference lib="dom" />
import type { Services } from '../../src/utils/device/services';

/** What the browser offers in place of the phone's storage, share sheet, clipboard and locale. */
export const browserServices: Pick<Services, 'storage' | 'share' | 'clipboard' | 'locale'> = {
  storage: {
    getItem: async key => localStorage.getItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
    getAllKeys: async () => Object.keys(localStorage),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  // eslint-disable-next-line no-alert -- A desktop browser has no share sheet; this shows what would be shared.
  share: { shareText: async ({ text }) => alert(text) },
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  locale: { getLanguageTag: () => navigator.language },
};
