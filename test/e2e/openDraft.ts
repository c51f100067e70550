/// <reference lib="dom" />
import type { CalculationKind } from '../../src/utils/fees/calculation';
import { createDraftItems } from '../draftItems';
import type { PreviewApp } from './previewApp';

const TAB_BY_KIND = {
  simple: 'Simple',
  civil: 'Civil',
  criminal: 'Criminal',
  settlementCheck: 'Civil',
  customInvoice: 'Simple',
} as const;

/** Restarts the opened preview with a draft for `input` and goes to its calculator. */
export async function openDraft(app: PreviewApp, kind: CalculationKind, input: object) {
  await app.page.evaluate(
    ({ drafts }) => localStorage.setItem('drafts', drafts),
    createDraftItems(kind, input),
  );
  await app.page.reload();
  await app.openTab(TAB_BY_KIND[kind]);
  if (kind === 'settlementCheck' || kind === 'customInvoice') {
    await app.press(app.t(`pro.feature.${kind}`));
  }
}
