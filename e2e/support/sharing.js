import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { clickButton } from './account';

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Unlike getByText, skips the screens that the current one covers. */
export function getVisibleText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator('*:not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function expectText(page, text, options) {
  return expect(getVisibleText(page, text)).toBeVisible(options);
}

/** Clicks `label` in the open dialog and waits for the dialog to close. */
export async function confirmDialog(page, label) {
  await clickButton(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Submits the composer and returns the URL that the share sheet received. */
export async function submitComposer(page) {
  await clickButton(page, 'Create link');
  await expectText(page, 'Link ready');
  const message = await page.evaluate(() => window.backsoonSharedTexts.at(-1));
  return message.match(/http\S+/)[0];
}

/** Fills the open date or time picker with `text` and confirms it. */
export async function pickInstant(page, text) {
  await page.getByRole('dialog').locator('input').fill(text);
  await confirmDialog(page, 'Done');
}

export async function checkIn(card, name) {
  await card.getByLabel('Your name').fill(name);
  await card.getByLabel('I’ve read the allergies').check();
  await clickButton(card, 'Check in');
  await expect(card.getByLabel('Your name')).toBeHidden();
}

/** Clicks the button `label` and returns the text of the file that it downloads. */
export async function readDownload(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, label)]);
  return readFile(await download.path(), 'utf8');
}

/** Submits five wrong PINs. */
export async function lockLink(api, link) {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await api.request('POST', `/c/${link.token}/pin`, { pin: '1111' });
  }
}
