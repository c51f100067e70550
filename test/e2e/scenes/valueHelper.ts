import type { Matter } from '../../../src/utils/forms/valueHelper/valueHelperForm';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

async function openMatter(app: PreviewApp, matter: Matter) {
  await app.press(app.t('common.findValue'));
  await app.press(app.t(`valueHelper.matter.${matter}`), 'radio');
}

async function enterRent(app: PreviewApp, rent: string) {
  await openMatter(app, 'eviction');
  await app.fill(app.t('valueHelper.monthly.eviction'), rent);
}

export const valueHelperScenes: Scene[] = [
  { name: 'value-helper-empty', arrange: app => openMatter(app, 'eviction') },
  { name: 'value-helper-eviction', arrange: app => enterRent(app, '850') },
  { name: 'value-helper-invalid', arrange: app => enterRent(app, '0') },
  { name: 'value-helper-maximum-value', arrange: app => enterRent(app, '30000000') },
  {
    name: 'value-helper-recurring-payments',
    async arrange(app) {
      await openMatter(app, 'recurringPayments');
      await app.fill(app.t('valueHelper.monthly.recurringPayments'), '420');
      await app.press(app.t('valueHelper.area.employment'), 'radio');
      await app.fill(app.t('valueHelper.arrears'), '1260');
    },
  },
  {
    name: 'value-helper-several-claims',
    async arrange(app) {
      await openMatter(app, 'severalClaims');
      await app.press(app.t('valueHelper.addClaim'));
      await app.fill(app.t('valueHelper.numberedClaim', { number: 1 }), '8000');
      await app.fill(app.t('valueHelper.numberedClaim', { number: 2 }), '2450,50');
    },
  },
  {
    name: 'value-helper-counterclaim',
    async arrange(app) {
      await openMatter(app, 'counterclaim');
      await app.fill(app.t('valueHelper.claimValue'), '3000');
      await app.fill(app.t('valueHelper.counterclaimValue'), '5000');
      await app.press(app.t('valueHelper.sameSubject'), 'switch');
    },
  },
  {
    name: 'value-helper-discard',
    async arrange(app) {
      await enterRent(app, '850');
      await app.press(app.t('common.back'));
    },
  },
];
