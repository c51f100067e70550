import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

async function search(app: PreviewApp, query: string) {
  await app.find('searchbox', app.t('schedules.search')).fill(query);
}

async function openEntry(app: PreviewApp, reference: string) {
  await search(app, reference);
  await app.press(reference);
}

async function jumpToValue(app: PreviewApp, value: string) {
  await app.press(app.t('schedules.tables.link'));
  await app.fill(app.t('schedules.tables.jump'), value);
}

function createScene(name: string, arrange: Scene['arrange']): Scene {
  return {
    name: `schedules-${name}`,
    parameters: { account: 'pro' },
    async arrange(app) {
      await app.openTab('Schedules');
      await arrange(app);
    },
  };
}

export const schedulesScenes: Scene[] = [
  createScene('browse', async () => {}),
  createScene('outline', app => app.press(app.t('schedules.outline'))),
  createScene('part', async app => {
    await app.press(app.t('schedules.tab.KV'), 'tab');
    await app.press(app.t('schedules.outline'));
    await app.press('Verwaltungsgerichtsbarkeit');
  }),
  createScene('search', app => search(app, 'Termin Berufung')),
  createScene('search-keyword', app => search(app, 'Mehrvergleich')),
  createScene('no-result', app => search(app, 'Zauberspruch')),
  createScene('no-result-elsewhere', app => search(app, '1210')),
  createScene('entry-rate', async app => {
    await openEntry(app, 'VV 3100');
    await app.fill(app.t('common.subjectValue'), '12500');
  }),
  createScene('entry-rate-range-maximum', async app => {
    await openEntry(app, 'VV 2300');
    await app.fill(app.t('common.subjectValue'), '30000000');
  }),
  createScene('entry-court-maximum', async app => {
    await openEntry(app, 'KV 1230');
    await app.fill(app.t('common.disputeValue'), '30000000');
  }),
  createScene('entry-invalid', async app => {
    await openEntry(app, 'KV 1100');
    await app.fill(app.t('common.disputeValue'), '0');
  }),
  createScene('entry-range', app => openEntry(app, 'VV 4100')),
  createScene('entry-tiers', app => openEntry(app, 'VV 7005')),
  createScene('entry-derived', app => openEntry(app, 'VV 3335')),
  createScene('entry-not-in-version', async app => {
    await openEntry(app, 'KV 1216');
    await app.press(app.t('law.title'));
    await app.press(app.t('law.label', { month: '01/2021' }), 'radio');
  }),
  createScene('tables', app => app.press(app.t('schedules.tables.link'))),
  createScene('tables-legal-aid', async app => {
    await jumpToValue(app, '100000');
    await app.press(app.t('report.table.legalAid'), 'tab');
  }),
  createScene('tables-maximum', async app => {
    await jumpToValue(app, '29000000');
    await app.press(app.t('report.table.gkg'), 'tab');
  }),
];
