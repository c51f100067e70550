/// <reference lib="dom" />
import type { Page } from '@playwright/test';

/** Long enough for the fade of a sheet or a message. */
const ANIMATION_MS = 300;

export async function waitForStableLayout(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_MS);
}

/** How many pixels of the open sheet, or else of the screen, are hidden by scrolling. */
export function measureHiddenHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from((document.querySelector('[role="dialog"]') ?? document).querySelectorAll('div'))
        .filter(
          element =>
            !element.closest('[aria-hidden="true"]') &&
            getComputedStyle(element).overflowY === 'auto',
        )
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** The texts that leave the viewport or their own box sideways, or that break within a word. */
export function findClippedTexts(page: Page) {
  return page.evaluate(() => {
    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const box = node.parentElement?.closest('div, h1');
      if (!box || box.closest('[aria-hidden="true"]') || !box.checkVisibility()) {
        continue;
      }
      const boxRight = Math.min(
        box.getBoundingClientRect().right,
        document.documentElement.clientWidth,
      );
      // A no-break space joins an amount with its unit, so it does not end a word.
      for (const word of (node.textContent ?? '').matchAll(/[^ \n\u00AD/–-]+/g)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const rectangles = Array.from(range.getClientRects());
        const isBroken = new Set(rectangles.map(rectangle => Math.round(rectangle.top))).size > 1;
        if (
          isBroken ||
          rectangles.some(rectangle => rectangle.right > boxRight + 1 || rectangle.left < -1)
        ) {
          clippedTexts.push(word[0]);
        }
      }
    }
    return clippedTexts;
  });
}
