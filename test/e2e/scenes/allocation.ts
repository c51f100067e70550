import { openDraft } from '../openDraft';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const PRO = { account: 'pro' };
const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };
const ONE_THIRD = { kind: 'quota', plaintiffQuota: { numerator: 1, denominator: 3 } };
const LARGEST_CASE = {
  disputeValueCents: 3_000_000_000,
  clientRole: 'defendant',
  own: { clientCount: 30, isInputTaxDeductible: true },
  outOfCourt: { awardedValueCents: 1_000_000_000 },
  paymentOrder: {},
  instances: [
    FIRST,
    APPEAL,
    { level: 'revision', ending: 'judgment' },
    { ...APPEAL, isRemitted: true, costRule: ONE_THIRD },
  ],
};

async function openBreakdown(app: PreviewApp, input: object) {
  await openDraft(app, 'civil', { disputeValueCents: 1_250_000, instances: [FIRST], ...input });
  await app.press(app.t('report.open'));
}

async function openAllocation(app: PreviewApp, input: object = {}) {
  await openBreakdown(app, input);
  await app.press(app.t('allocation.view.allocation'), 'tab');
}

async function openRuleSheet(app: PreviewApp, input: object = {}) {
  await openAllocation(app, input);
  await app.press(app.t('allocation.rule.title'));
}

export const allocationScenes: Scene[] = [
  { name: 'allocation-lines', arrange: app => openBreakdown(app, { outOfCourt: {} }) },
  {
    name: 'allocation-lines-maximum-value',
    parameters: PRO,
    arrange: app => openBreakdown(app, LARGEST_CASE),
  },
  { name: 'allocation-cost-risk', arrange: app => openAllocation(app) },
  {
    name: 'allocation-quota',
    arrange: app =>
      openAllocation(app, { outOfCourt: {}, instances: [{ ...FIRST, costRule: ONE_THIRD }] }),
  },
  {
    name: 'allocation-settlement-legal-aid',
    parameters: PRO,
    arrange: app =>
      openAllocation(app, {
        opponent: { hasLegalAid: true },
        instances: [{ ...FIRST, ending: 'settlement' }],
      }),
  },
  {
    name: 'allocation-labour-court',
    parameters: PRO,
    arrange: app => openAllocation(app, { courtBranch: 'labour' }),
  },
  {
    name: 'allocation-payment-order',
    parameters: PRO,
    arrange: app =>
      openAllocation(app, { clientRole: 'defendant', paymentOrder: {}, instances: [] }),
  },
  {
    name: 'allocation-out-of-court',
    arrange: app => openAllocation(app, { outOfCourt: {}, instances: [] }),
  },
  {
    name: 'allocation-maximum-value',
    parameters: PRO,
    async arrange(app) {
      await openAllocation(app, LARGEST_CASE);
      await app.find('button', app.t('allocation.step.showSteps')).nth(1).click();
      await app.page.getByTestId('result-headline').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'allocation-read-only',
    async arrange(app) {
      await openBreakdown(app, { instances: [{ ...FIRST, costRule: ONE_THIRD }] });
      await app.press(app.t('saved.save'));
      await app.fill(app.t('saved.titleLabel'), '12/27');
      await app.press(app.t('saved.save'));
      await app.press(app.t('common.back'));
      await app.openTab('Saved');
      await app.press('12/27');
      await app.press(app.t('allocation.view.allocation'), 'tab');
    },
  },
  { name: 'allocation-rule-default', arrange: app => openRuleSheet(app) },
  {
    name: 'allocation-rule-fraction',
    arrange: app => openRuleSheet(app, { instances: [{ ...FIRST, costRule: ONE_THIRD }] }),
  },
  {
    name: 'allocation-rule-invalid',
    async arrange(app) {
      await openRuleSheet(app);
      await app.press(app.t('allocation.editor.mode.percent'), 'radio');
      await app.fill(app.t('allocation.editor.percent'), '150');
    },
  },
];
