import { expect, test as base } from '../support/card';
import { clickButton, openTab, readDownload } from '../support/interactions';

const test = base.extend({
  /** The parent's app on the print screen. */
  app: async ({ parent, openApp }, use) => {
    const page = await openApp(parent);
    await openTab(page, 'Share');
    await clickButton(page, /^Print a copy/);
    await use(page);
  },
});

test('the emergency sheet has the allergies and no routine', async ({ guide, app }) => {
  const html = await readDownload(app, 'Share as PDF');

  expect(html).toContain(guide.children[0].allergies);
  expect(html).not.toContain(guide.children[0].screenTimeRules);
});

test('the full guide leaves out the codes', async ({ guide, app }) => {
  await app.getByRole('radio', { name: /^Full guide/ }).click();

  const html = await readDownload(app, 'Share as PDF');

  expect(html).toContain(guide.children[0].screenTimeRules);
  expect(html).not.toContain(guide.household.wifiPassword);
});

test('the full guide has the codes when they are chosen', async ({ guide, app }) => {
  await app.getByRole('radio', { name: /^Full guide/ }).click();
  await app.getByRole('switch', { name: 'Include codes' }).click();

  expect(await readDownload(app, 'Share as PDF')).toContain(guide.household.wifiPassword);
});
