import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ALL_SCENES } from './allScenes';
import { findClippedTexts, waitForStableLayout } from './pageLayout';
import { test } from './previewApp';

/** The preview's own page, script and fonts, which on a phone are part of the app. */
const BUNDLED_RESOURCE_TYPES = ['document', 'script', 'font'];

// Arranging a scene is the slow part, so one test makes all four checks; each reports separately.
for (const scene of ALL_SCENES) {
  test(`${scene.name} is offline, error-free, unclipped and accessible`, async ({
    app,
    page,
    baseURL,
  }) => {
    const networkRequests: string[] = [];
    const pageErrors: string[] = [];
    page.on('request', request => {
      if (
        !request.url().startsWith(`${baseURL}/`) ||
        !BUNDLED_RESOURCE_TYPES.includes(request.resourceType())
      ) {
        networkRequests.push(request.url());
      }
    });
    page.on('pageerror', error => pageErrors.push(error.message));

    await app.open(scene.parameters);
    await scene.arrange(app);
    await waitForStableLayout(page);

    expect.soft(networkRequests, 'network requests').toEqual([]);
    expect.soft(pageErrors, 'uncaught errors').toEqual([]);
    expect.soft(await findClippedTexts(page), 'clipped texts').toEqual([]);
    // Inactive tabs stay in the page, hidden from assistive technology; a phone detaches them.
    const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden="true"]').analyze();
    const seriousViolations = violations
      .filter(violation => violation.impact === 'serious' || violation.impact === 'critical')
      .map(violation => `${violation.id}: ${violation.nodes[0]?.html.slice(0, 200)}`);
    expect.soft(seriousViolations, 'serious accessibility violations').toEqual([]);
  });
}
