/// <reference lib="dom" />
import { createCivilDraftItems } from '../civilDraft';
import type { PreviewApp } from './previewApp';

/** Restarts the opened preview with a civil draft for `input` and goes to the Civil tab. */
export async function openCivilDraft(app: PreviewApp, input: object) {
  await app.page.evaluate(
    ({ drafts }) => localStorage.setItem('drafts', drafts),
    createCivilDraftItems(input),
  );
  await app.page.reload();
  await app.openTab('Civil');
}
