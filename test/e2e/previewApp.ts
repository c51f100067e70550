import { test as base, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TabParams } from '../../src/screens/navigation/routes';
import { createI18n, resolveLanguage } from '../../src/utils/i18n/createI18n';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview by role and label, in the language of the test's locale. */
export class PreviewApp {
  constructor(readonly page: Page, readonly t: TFunction) {}

  /** `parameters` are the preview's query parameters, such as `{ account: 'pro' }`. */
  async open(parameters: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ panel: 'hidden', ...parameters })}`);
    await this.page.getByTestId('tab-Simple').waitFor();
  }

  async openTab(name: keyof TabParams) {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  /** A string matches the start of the accessible name, up to a comma or the end. */
  find(role: Role, name: string | RegExp): Locator {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[^\p{L}\d\s]/gu, '\\$&').replace(/\s/g, '\\s')}(,|$)`)
        : name;
    return this.page.getByRole(role, { name: pattern });
  }

  /** Presses the last match, which is the one in a sheet if a sheet is open. */
  async press(name: string | RegExp, role: Role = 'button') {
    await this.find(role, name).last().click();
  }

  /** Types into the last field with that label, then leaves it. */
  async fill(label: string, text: string) {
    const field = this.find('textbox', label).last();
    await field.fill(text);
    await field.blur();
  }
}

export const test = base.extend<{ app: PreviewApp }>({
  app: async ({ page, locale }, provide) => {
    await provide(new PreviewApp(page, createI18n(resolveLanguage('system', locale ?? '')).t));
  },
});
