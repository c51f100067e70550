import { getHelpArticle } from '../../../src/utils/help/helpArticles';
import type { HelpId } from '../../../src/utils/help/helpIds';
import { resolveLanguage } from '../../../src/utils/i18n/createI18n';
import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

async function openSimpleLine(app: PreviewApp, value: string, lineLabel: string) {
  await app.fill(app.t('common.subjectValue'), value);
  await app.press(lineLabel);
}

async function openLibrary(app: PreviewApp) {
  await app.openTab('Settings');
  await app.press(app.t('settings.helpLibrary'));
}

async function searchLibrary(app: PreviewApp, query: string) {
  await openLibrary(app);
  await app.find('searchbox', app.t('help.search')).fill(query);
}

async function openArticle(app: PreviewApp, helpId: HelpId) {
  const language = resolveLanguage('system', await app.page.evaluate(() => navigator.language));
  await openLibrary(app);
  await app.press(getHelpArticle(language, helpId).title);
}

async function openAbout(app: PreviewApp, rowLabel?: string) {
  await app.openTab('Settings');
  await app.press(app.t('settings.about'));
  if (rowLabel !== undefined) {
    await app.press(rowLabel);
  }
}

export const helpScenes: Scene[] = [
  {
    name: 'help-article',
    arrange: app => app.press(app.t('common.helpOn', { subject: app.t('common.subjectValue') })),
  },
  { name: 'help-line', arrange: app => openSimpleLine(app, '12500', app.t('simple.netFee')) },
  {
    name: 'help-line-maximum-value',
    parameters: { account: 'pro' },
    arrange: app => openSimpleLine(app, '30000000', app.t('simple.netFee')),
  },
  {
    name: 'help-line-allowance',
    arrange: app => openSimpleLine(app, '12500', app.t('simple.allowance')),
  },
  {
    name: 'help-line-range',
    parameters: { account: 'pro' },
    async arrange(app) {
      await app.openTab('Criminal');
      await app.press(app.t('report.open'));
      await app.press('VV 4100');
    },
  },
  { name: 'help-article-locked', arrange: app => openArticle(app, 'remittal') },
  {
    name: 'help-article-pro',
    parameters: { account: 'pro' },
    arrange: app => openArticle(app, 'substituteLawyer'),
  },
  { name: 'help-library', arrange: openLibrary },
  { name: 'help-library-search', arrange: app => searchLibrary(app, 'Termin') },
  { name: 'help-library-no-result', arrange: app => searchLibrary(app, 'Notarvertrag') },
  { name: 'about-overview', arrange: app => openAbout(app) },
  { name: 'about-privacy', arrange: app => openAbout(app, app.t('about.privacy.title')) },
  { name: 'about-licenses', arrange: app => openAbout(app, app.t('about.licenses.title')) },
  {
    name: 'about-license-text',
    async arrange(app) {
      await openAbout(app, app.t('about.licenses.title'));
      await app.press('react-native');
    },
  },
];
