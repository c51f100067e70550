import type { PreviewApp } from '../previewApp';
import type { Scene } from '../scene';

async function enterValue(app: PreviewApp, value: string) {
  await app.fill(app.t('common.subjectValue'), value);
}

export const simpleScenes: Scene[] = [
  { name: 'simple-empty', arrange: async () => {} },
  { name: 'simple-result', arrange: app => enterValue(app, '12500') },
  {
    name: 'simple-legal-aid',
    async arrange(app) {
      await enterValue(app, '5000');
      await app.press(app.t('simple.legalAid'), 'switch');
    },
  },
  { name: 'simple-maximum-value', arrange: app => enterValue(app, '30000000') },
  { name: 'simple-above-maximum', arrange: app => enterValue(app, '31000000') },
  { name: 'simple-bracket-warning', arrange: app => enterValue(app, '5010') },
  {
    name: 'simple-invalid',
    async arrange(app) {
      await enterValue(app, '7,999');
      await app.fill(app.t('simple.feeRate'), '4');
    },
  },
  {
    name: 'simple-render-error',
    async arrange(app) {
      // Without its getter, formatting the result throws during the render.
      await app.page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
      await app.find('textbox', app.t('common.subjectValue')).fill('12500');
      await app.find('button', app.t('common.crash.restart')).waitFor();
    },
  },
  { name: 'simple-law-versions', arrange: app => app.press(app.t('law.title')) },
  { name: 'simple-menu', arrange: app => app.press(app.t('common.moreActions')) },
  {
    name: 'simple-start-over',
    async arrange(app) {
      await enterValue(app, '12500');
      await app.press(app.t('common.moreActions'));
      await app.press(app.t('common.startOver'));
    },
  },
];
