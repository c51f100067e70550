import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

function createScene(name: string, arrange: Scene['arrange']): Scene {
  return {
    name: `criminal-${name}`,
    parameters: { account: 'pro' },
    async arrange(app) {
      await app.openTab('Criminal');
      await arrange(app);
    },
  };
}

async function openFees(app: PreviewApp, hearingDayCount: string) {
  await app.fill(app.t('criminal.hearingDays'), hearingDayCount);
  await app.press(app.t('criminal.adjustFees'));
}

async function fillDay(app: PreviewApp, dayNumber: number, amount: string) {
  await app.fill(app.t('criminal.days.day', { dayNumber }), amount);
}

async function enterLargestCase(app: PreviewApp) {
  await app.press(app.t('criminal.courtOption.higherCourt'), 'radio');
  await app.fill(app.t('criminal.hearingDays'), '999');
  await app.press(app.t('criminal.detention'), 'switch');
  await app.press(app.t('criminal.disposalFee'), 'switch');
  await app.press(app.t('common.moreOptions'));
  await app.press(app.t('criminal.confiscation'), 'switch');
  await app.fill(app.t('criminal.confiscationValue'), '30000000');
  await app.fill(app.t('criminal.percent.label'), '200');
}

export const criminalScenes: Scene[] = [
  createScene('initial', async () => {}),
  createScene('all-stages', async app => {
    await app.press(app.t('criminal.courtOption.regionalCourt'), 'radio');
    for (const stage of [app.t('report.stage.appeal'), app.t('report.stage.revision')]) {
      await app.press(app.t('criminal.addStage', { stage }));
    }
  }),
  createScene('fine-missing', async app => {
    await app.press(app.t('criminal.procedure.regulatory'), 'radio');
    await app.press(app.t('report.open'));
  }),
  createScene('regulatory', async app => {
    await app.press(app.t('criminal.procedure.regulatory'), 'radio');
    await app.fill(app.t('criminal.fine'), '200');
    await app.press(app.t('common.moreOptions'));
    await app.fill(app.t('criminal.otherHearings'), '2');
    await app.press(app.t('criminal.adjustFees'));
  }),
  createScene('no-stage', async app => {
    for (const stage of [app.t('report.stage.investigation'), app.t('report.stage.first')]) {
      await app.press(app.t('criminal.removeStage', { stage }));
    }
  }),
  createScene('appointed-options', async app => {
    await app.press(app.t('criminal.counsel.appointed'), 'radio');
    await app.press(app.t('common.moreOptions'));
    await app.fill(app.t('criminal.over5Hours'), '1');
    await app.press(app.t('criminal.confiscation'), 'switch');
    await app.fill(app.t('criminal.confiscationValue'), '20');
  }),
  createScene('fees', async app => {
    await openFees(app, '3');
    await app.fill(app.t('criminal.fee.trialDayFee'), '412,50');
  }),
  createScene('out-of-range', async app => {
    await openFees(app, '3');
    await app.fill(app.t('criminal.fee.defenceProceedingsFee'), '900');
    await app.press(app.t('criminal.days.title'));
    await fillDay(app, 2, '50');
    await app.press(app.t('common.done'));
    await app.find('dialog', app.t('criminal.days.title')).waitFor({ state: 'hidden' });
  }),
  createScene('days', async app => {
    await openFees(app, '200');
    await app.press(app.t('criminal.days.title'));
    await app.fill(app.t('criminal.days.firstDay'), '120');
    await fillDay(app, 121, '500');
  }),
  createScene('fee-level', async app => {
    await openFees(app, '1');
    await app.fill(app.t('criminal.fee.trialDayFee'), '400');
    await app.fill(app.t('criminal.percent.label'), '120');
    await app.press(app.t('criminal.fileInspection'), 'switch');
    await app.fill(app.t('criminal.pages'), '240');
  }),
  createScene('replace-amounts', async app => {
    await openFees(app, '1');
    await app.fill(app.t('criminal.fee.trialDayFee'), '400');
    await app.press(app.t('criminal.percent.apply'));
  }),
  createScene('largest', async app => {
    await enterLargestCase(app);
    await app.press(app.t('criminal.adjustFees'));
  }),
  createScene('breakdown', app => app.press(app.t('report.open'))),
  createScene('breakdown-appointed', async app => {
    await app.press(app.t('criminal.counsel.appointed'), 'radio');
    await app.press(app.t('report.open'));
  }),
  createScene('breakdown-largest', async app => {
    await enterLargestCase(app);
    await app.press(app.t('report.open'));
  }),
];
