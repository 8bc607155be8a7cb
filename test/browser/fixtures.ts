import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { desk, signedInState } from '../support/chromium';
import { createFirm, type Firm, type Person } from '../support/firm';
import { startServer, type TestServer } from '../support/server';

type Open = (person: Person | null, path: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ firm: Firm; open: Open }, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer({ backgroundWork: true, realGeocoder: true });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  firm: async ({ server }, use) => use(await createFirm(server)),

  /** Opens a page in a browser of its own. Any uncaught error there fails the test. */
  open: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (person, path, options = desk) => {
      const storageState = person ? await signedInState(server.url, person) : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-GB',
        storageState,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export const button = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export { expect };
