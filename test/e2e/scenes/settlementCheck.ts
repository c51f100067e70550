import { openDraft } from '../openDraft';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const PRO = { account: 'pro' };

const APPEAL_CASE = {
  disputeValueCents: 4_800_000,
  own: { clientCount: 2, isInputTaxDeductible: true },
  outOfCourt: { awardedValueCents: 4_800_000 },
  instances: [
    { level: 'first', ending: 'judgment', hearingCount: 2, courtOutlaysCents: 250_000 },
    { level: 'appeal', ending: 'judgment' },
  ],
};

async function openBlank(app: PreviewApp) {
  await app.openTab('Civil');
  await app.press(app.t('pro.feature.settlementCheck'));
}

async function enterCheck(app: PreviewApp, value: string, offer = '', winProbability = '60') {
  await openBlank(app);
  await app.fill(app.t('common.disputeValue'), value);
  await app.fill(app.t('settlementCheck.offer'), offer);
  await app.fill(app.t('settlementCheck.winProbability'), winProbability);
}

async function openChoice(app: PreviewApp) {
  await openDraft(app, 'civil', APPEAL_CASE);
  await app.press(app.t('pro.feature.settlementCheck'));
}

async function openFromCase(app: PreviewApp) {
  await openChoice(app);
  await app.press(app.t('settlementCheck.open.fromCase'));
}

const scenes: Omit<Scene, 'parameters'>[] = [
  { name: 'settlement-check-empty', arrange: openBlank },
  { name: 'settlement-check-costs', arrange: app => enterCheck(app, '12500') },
  { name: 'settlement-check-offer', arrange: app => enterCheck(app, '12500', '9000') },
  {
    name: 'settlement-check-defendant',
    async arrange(app) {
      await enterCheck(app, '10000', '0', '95');
      await app.press(app.t('settlementCheck.roles.defendant'), 'radio');
    },
  },
  {
    name: 'settlement-check-maximum-value',
    async arrange(app) {
      await enterCheck(app, '30000000', '29999999,99', '3');
      await app.press(app.t('settlementCheck.roles.defendant'), 'radio');
    },
  },
  { name: 'settlement-check-invalid', arrange: app => enterCheck(app, '31000000', '7,999', '120') },
  {
    name: 'settlement-check-more-options',
    async arrange(app) {
      await enterCheck(app, '12500', '9000');
      await app.fill(app.t('settlementCheck.ownCostQuota'), '1/3');
      await app.press(app.t('common.moreOptions'));
      await app.fill(app.t('settlementCheck.claim'), '20000');
    },
  },
  {
    name: 'settlement-check-saved',
    async arrange(app) {
      await openFromCase(app);
      await app.fill(app.t('settlementCheck.offer'), '30000');
      await app.press(app.t('saved.save'));
      await app.fill(app.t('saved.titleLabel'), 'Werklohn 14/27');
      await app.press(app.t('saved.save'));
      await app.press(app.t('common.back'));
      await app.openTab('Saved');
      await app.press('Werklohn 14/27');
    },
  },
  { name: 'settlement-check-choice', arrange: openChoice },
  { name: 'settlement-check-case', arrange: openFromCase },
  {
    name: 'settlement-check-case-conflict',
    async arrange(app) {
      await openFromCase(app);
      await app.fill(app.t('common.disputeValue'), '20000');
    },
  },
];

export const settlementCheckScenes: Scene[] = scenes.map(scene => ({ ...scene, parameters: PRO }));
