import { expect } from '@playwright/test';
import { type PreviewApp, test } from './previewApp';

const TOUCH_STEP_COUNT = 12;

/** Drags a row to the left with touch events. */
async function swipeRow(app: PreviewApp, title: string, distancePx: number) {
  const box = await app.find('button', title).boundingBox();
  if (!box) {
    throw new Error(`The row with title "${title}" is not visible`);
  }
  const x = box.x + box.width - 10;
  const y = box.y + box.height / 2;
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - (distancePx * step) / TOUCH_STEP_COUNT, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function saveAndSwipe(app: PreviewApp, title: string) {
  await app.open();
  await app.fill(app.t('common.subjectValue'), '5000');
  await app.press(app.t('saved.save'));
  await app.fill(app.t('saved.titleLabel'), title);
  await app.press(app.t('saved.save'));
  await app.openTab('Saved');
  await swipeRow(app, title, 220);
  await expect(app.page.getByText(app.t('saved.emptyTitle'))).toBeVisible();
}

test('acceptance check 9: undo after a swipe shows the saved calculation again', async ({
  app,
}) => {
  await saveAndSwipe(app, 'Miete 1/27');
  await app.press(app.t('saved.undo'));
  await expect(app.find('button', 'Miete 1/27')).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByText(app.t('saved.emptyTitle'))).toBeHidden();
});

test('a saved calculation survives a restart during the undo period', async ({ app }) => {
  await saveAndSwipe(app, 'Miete 1/27');
  await app.page.reload();
  await app.openTab('Saved');
  await expect(app.find('button', 'Miete 1/27')).toBeVisible();
});

test('a swiped saved row returns closed among the others', async ({ app }) => {
  await app.open({ samples: 'default' });
  await app.openTab('Saved');
  await swipeRow(app, 'Werklohn 14/27', 220);
  await app.press(app.t('saved.undo'));
  await expect(app.find('button', 'Werklohn 14/27')).toBeInViewport({ ratio: 1 });
  await expect(app.find('button', 'Angebot im Termin')).toBeInViewport({ ratio: 1 });
});

test('sorting a scrolled list of saved calculations shows its first row', async ({ app }) => {
  await app.open({ samples: '200' });
  await app.openTab('Saved');
  const firstByDate = app.find('button', /^Werklohn 1\//);
  await firstByDate.hover();
  await app.page.mouse.wheel(0, 5000);
  await expect(firstByDate).not.toBeInViewport();
  await app.press(app.t('saved.sort'));
  await app.press(app.t('saved.sortOrder.title'), 'radio');
  await expect(app.find('button', /^Angebot im Termin 2\//)).toBeInViewport();
});
