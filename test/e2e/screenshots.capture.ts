import { ALL_SCENES } from './allScenes';
import { measureHiddenHeight, waitForStableLayout } from './pageLayout';
import { test } from './previewApp';

/** A screenshot shows the whole scrolling content up to this height in dp. */
const MAXIMUM_HEIGHT_DP = 2200;

for (const scene of ALL_SCENES) {
  test(scene.name, async ({ app, page, locale, viewport }) => {
    const { width = 0, height = 0 } = viewport ?? {};
    await app.open(scene.parameters);
    await scene.arrange(app);
    await waitForStableLayout(page);
    await page.setViewportSize({
      width,
      height: Math.min(height + (await measureHiddenHeight(page)), MAXIMUM_HEIGHT_DP),
    });
    await page.mouse.move(0, 0);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await page.screenshot({
        path: `build/screenshots/${locale}-${width}/${scene.name}.${colorScheme}.png`,
      });
    }
  });
}
