import { test as base, expect } from '@playwright/test';
import { createSignedInStorage, serveBrowserPreview } from '../../dev/scripts/browserPreview';
import { startDevServer } from '../../dev/scripts/devServer';
import { findFreePort } from '../../dev/scripts/findFreePort';
import { createTemporaryDatabase } from '../../dev/scripts/temporaryDatabase';
import { createApiClient, createHttpSender } from '../../dev/seed/apiClient';
import { createParent } from '../../dev/seed/createParent';

export { expect };

/** Returns the browser storage of a device on which the account has just signed in. */
async function signIn(api, { email, password }, origin) {
  return createSignedInStorage(await api.post('/auth/login', { email, password }), origin);
}

export const test = base.extend({
  database: [
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  browserPreview: [
    async ({}, use) => {
      const browserPreview = await serveBrowserPreview();
      await use(browserPreview);
      browserPreview.stop();
    },
    { scope: 'worker' },
  ],

  /** A Go server for this test alone, so that its clock and its inbox are the test's own. */
  server: async ({ database }, use, testInfo) => {
    const port = await findFreePort();
    let output = '';
    const { url, stop } = await startDevServer({
      port,
      environment: { DATABASE_URL: database.url, BASE_URL: `http://localhost:${port}` },
      onOutput: (text) => (output += text),
    });
    const api = createApiClient(createHttpSender(url));
    await use({
      url,
      api,
      advanceClock: (advanceSeconds) => api.post('/dev/clock', { advanceSeconds }),
      listMail: async () => (await api.get('/dev/mail')).items,
    });
    await stop();
    await testInfo.attach('server.log', { body: output });
  },

  /** An API client for a subscribed parent with an empty guide. */
  parent: async ({ server }, use) => use(await createParent(server.api)),

  /** Opens a page in a browser of its own: another phone. Takes Playwright's context options. */
  openDevice: async ({ browser }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the app on a new device, and signs in if `account` is given. */
  openApp: async ({ browserPreview, openDevice, server }, use) => {
    await use(async (account, options) => {
      const storageState = account && (await signIn(server.api, account, browserPreview.url));
      const page = await openDevice({ storageState, ...options });
      await page.addInitScript((url) => (window.backsoonApiBaseUrl = url), server.url);
      await page.goto(browserPreview.url);
      return page;
    });
  },

  /** Opens a share link on a new device. */
  openCard: async ({ openDevice }, use) => {
    await use(async (url, options) => {
      const page = await openDevice(options);
      await page.goto(url);
      return page;
    });
  },
});
