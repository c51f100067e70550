/// <reference lib="dom" />
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

const SAMPLES = { samples: 'default', account: 'pro' };
const SAMPLES_WITHOUT_PRO = { samples: 'default', account: 'trialExpired' };
const LONG_TITLE =
  'Gesamtschuldner, Ausgleich nach Insolvenz der Bauherrin 🏗️ „Los 4“ 1234/27, zweiter Rechtszug';

async function openRecord(app: PreviewApp, title: string) {
  await app.openTab('Saved');
  await app.press(title);
}

async function openRowMenu(app: PreviewApp, title: string) {
  await app.press(`${app.t('saved.actions')}, ${title}`);
}

async function openSaveSheet(app: PreviewApp, value = '12500') {
  await app.fill(app.t('common.subjectValue'), value);
  await app.press(app.t('saved.save'));
  await app.page.getByRole('dialog').waitFor();
}

async function searchRecords(app: PreviewApp, query: string) {
  await app.openTab('Saved');
  await app.find('searchbox', app.t('saved.search')).fill(query);
}

async function restartWithItems(app: PreviewApp, items: Record<string, string>) {
  await app.page.evaluate(storedItems => Object.assign(localStorage, storedItems) && null, items);
  await app.page.reload();
}

/** The preview keeps its records in `localStorage`. */
async function breakStorage(app: PreviewApp, method: 'getItem' | 'setItem') {
  await app.page.evaluate(name => {
    Storage.prototype[name] = () => {
      throw new Error(`${name} failed`);
    };
  }, method);
}

export const savedScenes: Scene[] = [
  { name: 'saved-empty', arrange: app => app.openTab('Saved') },
  { name: 'saved-list', parameters: SAMPLES, arrange: app => app.openTab('Saved') },
  {
    name: 'saved-list-locked',
    parameters: SAMPLES_WITHOUT_PRO,
    arrange: app => app.openTab('Saved'),
  },
  {
    name: 'saved-sorted-by-title',
    parameters: SAMPLES,
    async arrange(app) {
      await app.openTab('Saved');
      await app.press(app.t('saved.sort'));
      await app.press(app.t('saved.sortOrder.title'), 'radio');
    },
  },
  { name: 'saved-search', parameters: SAMPLES, arrange: app => searchRecords(app, '12.500') },
  { name: 'saved-no-match', parameters: SAMPLES, arrange: app => searchRecords(app, 'Erbschein') },
  {
    name: 'saved-row-menu',
    parameters: SAMPLES_WITHOUT_PRO,
    async arrange(app) {
      await app.openTab('Saved');
      await openRowMenu(app, 'Angebot im Termin');
    },
  },
  {
    name: 'saved-rename',
    parameters: SAMPLES,
    async arrange(app) {
      await app.openTab('Saved');
      await openRowMenu(app, 'Werklohn 14/27');
      await app.press(app.t('saved.rename'));
    },
  },
  {
    name: 'saved-undo',
    parameters: SAMPLES,
    async arrange(app) {
      await app.openTab('Saved');
      for (const title of ['Angebot im Termin', 'Erstanfrage Miete']) {
        await openRowMenu(app, title);
        await app.press(app.t('saved.delete'));
      }
    },
  },
  {
    name: 'saved-largest',
    async arrange(app) {
      await openSaveSheet(app, '30000000');
      await app.fill(app.t('saved.titleLabel'), LONG_TITLE);
      await app.press(app.t('saved.save'));
      await app.openTab('Saved');
    },
  },
  {
    name: 'saved-unreadable',
    parameters: SAMPLES,
    async arrange(app) {
      await restartWithItems(app, {
        'calculation:corrupt': '{',
        'calculation:newer': '{"formatVersion":2,"data":{}}',
      });
      await app.openTab('Saved');
    },
  },
  {
    name: 'saved-load-failed',
    parameters: SAMPLES,
    async arrange(app) {
      await breakStorage(app, 'getItem');
      await app.openTab('Saved');
    },
  },
  { name: 'saved-save', arrange: app => openSaveSheet(app) },
  {
    name: 'saved-save-failed',
    async arrange(app) {
      await openSaveSheet(app);
      await breakStorage(app, 'setItem');
      await app.press(app.t('saved.save'));
    },
  },
  {
    name: 'saved-update-or-copy',
    parameters: SAMPLES,
    async arrange(app) {
      await openRecord(app, 'Erstanfrage Miete');
      await app.press(app.t('saved.edit'));
      await openSaveSheet(app);
    },
  },
  {
    name: 'saved-record',
    parameters: SAMPLES,
    arrange: app => openRecord(app, 'Erstanfrage Miete'),
  },
  {
    name: 'saved-record-read-only',
    parameters: SAMPLES_WITHOUT_PRO,
    arrange: app => openRecord(app, 'Angebot im Termin'),
  },
  {
    name: 'saved-record-changed-total',
    parameters: SAMPLES,
    async arrange(app) {
      await searchRecords(app, 'Darlehen');
      await app.press('Darlehen 77/24');
    },
  },
  { name: 'saved-drafts-unreadable', arrange: app => restartWithItems(app, { drafts: '{' }) },
];
