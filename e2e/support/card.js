import { createDemoLink, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { test as base, expect } from './fixtures';

export { expect };

export const test = base.extend({
  /** The demo family: Leo, who has an allergy and two medicines, Ava and Biscuit. */
  guide: async ({ parent }, use) => use(await seedDemoGuide(parent)),

  /** Creates an 8-hour link to the whole demo guide. Takes the fields to change. */
  createLink: async ({ parent, guide }, use) =>
    use((overrides) => createDemoLink(parent, guide, overrides)),

  /** Lists the entries of a link's first session, as the parent gets them. */
  listEntries: async ({ parent }, use) =>
    use(async (link) => (await parent.get(`/v1/sessions/${link.liveSessionId}/entries`)).items),
});

export const getLogSheet = (page) => page.getByRole('dialog', { name: 'What happened?' });
export const getEntryList = (page) => page.locator('#entries');
export const getUnsentList = (page) => page.getByRole('region', { name: 'Not sent yet' });
export const getHeading = (page) => page.getByRole('heading', { level: 1 });

export function waitForScript(page) {
  return expect(page.locator('html')).toHaveClass(/has-script/);
}

export function waitForOfflineCopy(page) {
  return expect(page.getByText('This browser has an offline copy')).toBeVisible();
}

export async function enterPin(page, pin) {
  await page.getByLabel('PIN').fill(pin);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Open the card' }).click(),
  ]);
}

/** Opens the log sheet and answers it. `who` is ticked in addition to a preselected child. */
export async function fillLogSheet(page, { type, who, medicine, text, when }) {
  await page.getByRole('link', { name: 'Log', exact: true }).click();
  const sheet = getLogSheet(page);
  await sheet.getByRole('radio', { name: type, exact: true }).check();
  if (medicine) await sheet.getByRole('radio', { name: medicine }).check();
  if (who) await sheet.getByRole('checkbox', { name: who }).check();
  if (text) await sheet.getByLabel('Anything to add?').fill(text);
  if (when) await sheet.getByLabel('When?').selectOption(when);
  return sheet;
}

export async function logEntry(page, answers) {
  const sheet = await fillLogSheet(page, answers);
  await sheet.getByRole('button').click();
  await expect(sheet).toBeHidden();
}

/** Returns every key and value in the page's Web Storage and Cache Storage, as one text. */
export function readBrowserStorage(page) {
  return page.evaluate(async () => {
    const parts = [...Object.entries(localStorage), ...Object.entries(sessionStorage)].flat();
    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      parts.push(cacheName);
      for (const request of await cache.keys()) {
        parts.push(request.url, await (await cache.match(request))?.text());
      }
    }
    return parts.join('\n');
  });
}
