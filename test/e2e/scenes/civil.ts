import type { CivilStep } from '../../../src/utils/forms/civil/civilSteps';
import { openDraft } from '../openDraft';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const PRO = { account: 'pro' };
const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };
const REVISION = { level: 'revision', ending: 'judgment' };
const TRAVEL = { distanceKm: 240, absenceHours: 6, incidentalCents: 1200 };

async function openStep(app: PreviewApp, step: CivilStep, input: object = {}) {
  await openDraft(app, 'civil', { disputeValueCents: 1_250_000, instances: [FIRST], ...input });
  await app.press(app.t(`civil.step.${step}`), 'tab');
}

export const civilScenes: Scene[] = [
  { name: 'civil-empty', arrange: app => app.openTab('Civil') },
  {
    name: 'civil-parties',
    parameters: PRO,
    async arrange(app) {
      await openStep(app, 'parties', { own: { clientCount: 3 }, opponent: { hasLegalAid: true } });
      await app.press(app.t('common.moreOptions'));
    },
  },
  {
    name: 'civil-court-branches',
    async arrange(app) {
      await app.openTab('Civil');
      await app.press(app.t('civil.branch.label'));
    },
  },
  { name: 'civil-out-of-court-off', arrange: app => openStep(app, 'outOfCourt') },
  {
    name: 'civil-out-of-court-and-payment-order',
    parameters: PRO,
    arrange: app =>
      openStep(app, 'outOfCourt', { outOfCourt: { businessFeeRate: 1.5 }, paymentOrder: {} }),
  },
  { name: 'civil-first-instance', arrange: app => openStep(app, 'instances', { outOfCourt: {} }) },
  {
    name: 'civil-default',
    async arrange(app) {
      await openStep(app, 'instances');
      await app.press(app.t('report.ending.default'), 'radio');
    },
  },
  {
    name: 'civil-appeal-options',
    parameters: PRO,
    async arrange(app) {
      await openStep(app, 'instances', {
        instances: [
          FIRST,
          { ...APPEAL, hearingCount: 4, hasExtensiveEvidence: true, travel: TRAVEL },
        ],
      });
      await app.press(app.t('common.moreOptions'));
    },
  },
  {
    name: 'civil-maximum-value',
    parameters: PRO,
    arrange: app =>
      openStep(app, 'instances', {
        disputeValueCents: 3_000_000_000,
        own: { clientCount: 30 },
        instances: [FIRST, APPEAL, REVISION, { ...APPEAL, isRemitted: true, ending: 'settlement' }],
      }),
  },
  {
    name: 'civil-no-lawsuit',
    arrange: app => openStep(app, 'instances', { outOfCourt: {}, instances: [] }),
  },
  {
    name: 'civil-settlement',
    arrange: app =>
      openStep(app, 'settlement', { instances: [{ ...FIRST, ending: 'settlement' }] }),
  },
  {
    name: 'civil-settlement-invalid',
    parameters: PRO,
    async arrange(app) {
      await openStep(app, 'settlement', { instances: [{ ...FIRST, ending: 'settlement' }] });
      await app.fill(app.t('civil.settlement.settledValue'), '20000');
    },
  },
  {
    name: 'civil-travel',
    parameters: PRO,
    async arrange(app) {
      await openStep(app, 'instances', { instances: [{ ...FIRST, travel: TRAVEL }] });
      await app.press(app.t('travel.title'));
    },
  },
  {
    name: 'civil-locked-draft',
    parameters: { account: 'trialExpired' },
    arrange: app =>
      openStep(app, 'instances', {
        instances: [{ ...FIRST, hasSubstitute: true, travel: TRAVEL }],
      }),
  },
];
