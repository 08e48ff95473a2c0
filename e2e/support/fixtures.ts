import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { Phone, type PhoneOptions } from './phone';

interface Fixtures {
  /** The phone of `page`. */
  phone: Phone;
  /** Opens the app on another phone, which shares only the backend with the first. */
  openSecondPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Captures `page` unless another is given. */
  captureScreen: (name: string, targetPage?: Page) => Promise<void>;
  /** The uncaught errors of every page. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(
        errors.map(error => error.stack || error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page }, provide) => provide(new Phone(page)),

  openSecondPhone: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      const phone = new Phone(await context.newPage());
      await phone.open(options);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  captureScreen: ({ page }, provide) =>
    provide((name, targetPage = page) => captureScreen(targetPage, name)),
});

export { expect };

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', webError => errors.push(webError.error()));
}
