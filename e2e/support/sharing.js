import { expect } from '@playwright/test';
import { clickButton, confirmDialog, expectText } from './interactions';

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

/** Submits five wrong PINs. */
export async function lockLink(api, link) {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await api.request('POST', `/c/${link.token}/pin`, { pin: '1111' });
  }
}
