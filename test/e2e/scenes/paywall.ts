import { millisecondsInDay } from 'date-fns/constants';
import { TRIAL_DAY_COUNT } from '../../../src/utils/billing/entitlement';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

function openPaywall(app: PreviewApp) {
  return app.openTab('Criminal');
}

async function openFromSettings(app: PreviewApp, status: 'trial' | 'pro') {
  await app.openTab('Settings');
  await app.press(app.t(`settings.status.${status}.title`));
}

async function pressPurchase(app: PreviewApp) {
  await openPaywall(app);
  await app.press(new RegExp(`^${app.t('paywall.purchase')}`));
}

async function pressRestore(app: PreviewApp) {
  await openPaywall(app);
  await app.press(app.t('paywall.restore'));
}

export const paywallScenes: Scene[] = [
  { name: 'paywall-offer', arrange: openPaywall },
  { name: 'paywall-schedules', arrange: app => app.openTab('Schedules') },
  { name: 'paywall-loading', parameters: { behavior: 'timeout' }, arrange: openPaywall },
  { name: 'paywall-busy', parameters: { behavior: 'timeout' }, arrange: pressRestore },
  {
    name: 'paywall-timeout',
    parameters: { behavior: 'timeout' },
    async arrange(app) {
      await openPaywall(app);
      await app.find('button', app.t('common.retry')).waitFor({ timeout: 30_000 });
    },
  },
  { name: 'paywall-failed', parameters: { behavior: 'fail' }, arrange: openPaywall },
  { name: 'paywall-offline', parameters: { offline: 'true' }, arrange: openPaywall },
  { name: 'paywall-unreachable', parameters: { offline: 'true' }, arrange: pressRestore },
  { name: 'paywall-cancelled', parameters: { behavior: 'cancel' }, arrange: pressPurchase },
  { name: 'paywall-refused', parameters: { behavior: 'refuse' }, arrange: pressPurchase },
  { name: 'paywall-pending', parameters: { behavior: 'pending' }, arrange: pressPurchase },
  { name: 'paywall-nothing-to-restore', arrange: pressRestore },
  {
    name: 'paywall-trial-running',
    parameters: { account: 'trial' },
    arrange: app => openFromSettings(app, 'trial'),
  },
  { name: 'paywall-trial-used', parameters: { account: 'trialExpired' }, arrange: openPaywall },
  {
    name: 'paywall-owned',
    parameters: { account: 'pro' },
    arrange: app => openFromSettings(app, 'pro'),
  },
  {
    name: 'paywall-locked-screen',
    async arrange(app) {
      await app.page.clock.install();
      await app.open({ account: 'trial' });
      await app.openTab('Criminal');
      await app.page.clock.fastForward((TRIAL_DAY_COUNT + 1) * millisecondsInDay);
      await app.find('button', app.t('pro.unlock')).waitFor();
    },
  },
];
