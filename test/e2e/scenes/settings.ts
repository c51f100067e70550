import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

function openSettings(app: PreviewApp) {
  return app.openTab('Settings');
}

async function typeVatRate(app: PreviewApp, text: string) {
  await openSettings(app);
  await app.press(app.t('settings.vat.other'), 'radio');
  await app.fill(app.t('settings.vat.field'), text);
}

export const settingsScenes: Scene[] = [
  { name: 'settings-free', arrange: openSettings },
  { name: 'settings-trial', parameters: { account: 'trial' }, arrange: openSettings },
  {
    name: 'settings-trial-expired-offline',
    parameters: { account: 'trialExpired', offline: 'true' },
    async arrange(app) {
      await openSettings(app);
      await app.press(app.t('paywall.restore'));
    },
  },
  {
    name: 'settings-pro-typed-vat',
    parameters: { account: 'pro' },
    async arrange(app) {
      await typeVatRate(app, '99,99');
      await app.press(app.t('settings.vat.apply'));
    },
  },
  { name: 'settings-invalid-vat', arrange: app => typeVatRate(app, '150') },
  {
    name: 'settings-law-versions',
    async arrange(app) {
      await openSettings(app);
      await app.press(app.t('law.title'));
    },
  },
];
