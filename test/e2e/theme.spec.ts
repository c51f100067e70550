/// <reference lib="dom" />
import { expect, type Page } from '@playwright/test';
import { test } from './previewApp';

const LIGHT_BACKGROUND = 'rgb(246, 244, 239)';
const DARK_BACKGROUND = 'rgb(14, 19, 27)';
const DARK_TEXT = 'rgb(236, 239, 244)';

/** The topmost background in the left screen margin. */
function readBackground(page: Page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(2, 100)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color !== 'rgba(0, 0, 0, 0)'),
  );
}

test.describe('on a dark device', () => {
  test.use({ colorScheme: 'dark' });

  for (const tab of ['Simple', 'Civil', 'Criminal', 'Saved', 'Schedules', 'Settings'] as const) {
    test(`acceptance check 10: ${tab} uses the dark palette`, async ({ app, page }) => {
      await app.open({ account: 'pro' });
      await app.openTab(tab);
      await expect(page.getByRole('heading').first()).toHaveCSS('color', DARK_TEXT);
      expect(await readBackground(page)).toBe(DARK_BACKGROUND);
    });
  }

  test('the theme "system" follows a change of the device', async ({ app, page }) => {
    await app.open();
    await page.emulateMedia({ colorScheme: 'light' });
    await expect.poll(() => readBackground(page)).toBe(LIGHT_BACKGROUND);
  });
});

test('a stored dark theme applies from the first frame on a light device', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Settings');
  await app.press(app.t('settings.theme.dark'), 'radio');
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const title = document.querySelector('h1');
      if (title) {
        document.body.dataset.firstTitleColor ??= getComputedStyle(title).color;
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await app.open();
  await expect(page.locator('body')).toHaveAttribute('data-first-title-color', DARK_TEXT);
});
