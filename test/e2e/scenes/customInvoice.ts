import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

function createScene(name: string, arrange: Scene['arrange']): Scene {
  return {
    name: `custom-invoice-${name}`,
    parameters: { account: 'pro' },
    async arrange(app) {
      await app.press(app.t('pro.feature.customInvoice'));
      await arrange(app);
    },
  };
}

async function searchFee(app: PreviewApp, query: string) {
  await app.press(app.t('customInvoice.addFee'));
  await app.find('searchbox', app.t('customInvoice.picker.search')).fill(query);
}

async function pickFee(app: PreviewApp, code: string) {
  await searchFee(app, code);
  await app.press(`VV ${code}`);
  await app.find('dialog', `VV ${code}`).waitFor();
}

async function closeEditor(app: PreviewApp) {
  await app.press(app.t('common.done'));
}

async function addValueFee(app: PreviewApp, code: string, value: string) {
  await pickFee(app, code);
  await app.fill(app.t('common.subjectValue'), value);
  await closeEditor(app);
}

async function addProceedingsFees(app: PreviewApp, value: string) {
  await addValueFee(app, '3100', value);
  await addValueFee(app, '3101', value);
}

async function startEnforcement(app: PreviewApp) {
  await app.press(app.t('customInvoice.quickStart.enforcement.label'));
  await app.fill(app.t('common.subjectValue'), '5000');
}

async function enterDisbursement(app: PreviewApp, amount: string) {
  await app.press(app.t('customInvoice.addDisbursement'));
  await app.fill(app.t('customInvoice.netAmount'), amount);
  await app.fill(app.t('customInvoice.description'), 'Gerichtsvollzieherkosten');
  await app.press(app.t('customInvoice.disbursement.isVatFree'), 'switch');
}

async function enterAdvance(app: PreviewApp, amount: string) {
  await app.press(app.t('customInvoice.addAdvance'));
  await app.fill(app.t('customInvoice.advance.amount'), amount);
  await app.fill(app.t('customInvoice.description'), 'Zahlung vom 03.02.');
}

async function addPayments(app: PreviewApp, disbursement: string, advance: string) {
  await enterDisbursement(app, disbursement);
  await closeEditor(app);
  await enterAdvance(app, advance);
  await closeEditor(app);
}

async function addReductions(app: PreviewApp) {
  await app.press(app.t('customInvoice.addCap'));
  await closeEditor(app);
  await app.press(app.t('customInvoice.addCredit'));
  await app.fill(app.t('customInvoice.credit.value'), '2000');
  await closeEditor(app);
}

export const customInvoiceScenes: Scene[] = [
  createScene('empty', async () => {}),
  createScene('picker', app => app.press(app.t('customInvoice.addFee'))),
  createScene('picker-search', app => searchFee(app, 'Beratung')),
  createScene('picker-no-results', app => searchFee(app, '9999')),
  createScene('value-fee', startEnforcement),
  createScene('range-fee', app => pickFee(app, '3102')),
  createScene('derived-fee', app => pickFee(app, '1006')),
  createScene('consultation', app =>
    app.press(app.t('customInvoice.quickStart.consultation.label')),
  ),
  createScene('enforcement', async app => {
    await startEnforcement(app);
    await closeEditor(app);
  }),
  createScene('invalid', async app => {
    await pickFee(app, '3309');
    await closeEditor(app);
    await pickFee(app, '3102');
    await app.fill(app.t('customInvoice.amount'), '2000');
    await closeEditor(app);
  }),
  createScene('credit', async app => {
    await addValueFee(app, '3100', '10000');
    await app.press(app.t('customInvoice.addCredit'));
  }),
  createScene('credit-target', async app => {
    await addProceedingsFees(app, '10000');
    await app.press(app.t('customInvoice.addCredit'));
    await app.press(app.t('customInvoice.credit.target'));
  }),
  createScene('cap', async app => {
    await addProceedingsFees(app, '10000');
    await app.press(app.t('customInvoice.addCap'));
  }),
  createScene('copies', async app => {
    await app.press(app.t('customInvoice.quickStart.socialLaw.label'));
    await app.press(app.t('customInvoice.copies.title'));
    await app.fill(app.t('customInvoice.copies.pageCount'), '60');
  }),
  createScene('disbursement', async app => {
    await app.press(app.t('customInvoice.quickStart.socialLaw.label'));
    await enterDisbursement(app, '33,60');
  }),
  createScene('advance', async app => {
    await app.press(app.t('customInvoice.quickStart.socialLaw.label'));
    await enterAdvance(app, '500');
  }),
  createScene('payments', async app => {
    await app.press(app.t('customInvoice.quickStart.socialLaw.label'));
    await addPayments(app, '33,60', '500');
  }),
  createScene('maximum-amounts', async app => {
    await addProceedingsFees(app, '30000000');
    await addReductions(app);
  }),
  createScene('result-client-credit', async app => {
    await startEnforcement(app);
    await closeEditor(app);
    await addPayments(app, '33,60', '300');
    await app.press(app.t('report.open'));
  }),
  createScene('result-treasury', async app => {
    await app.press(app.t('customInvoice.quickStart.adviceAid.label'));
    await app.press(app.t('report.open'));
  }),
  createScene('result-maximum-amounts', async app => {
    await addProceedingsFees(app, '30000000');
    await addReductions(app);
    await addPayments(app, '30000000', '1000000');
    await app.press(app.t('report.open'));
  }),
];
