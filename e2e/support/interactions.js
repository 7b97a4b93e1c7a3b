import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Clicks the button named `name`. A string must match the whole name. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getSectionTile(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}, \\d+%`) });
}

/** Unlike getByLabel, skips the inputs of screens that the current one covers. */
export function getInput(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function fillField(page, label, text) {
  return getInput(page, label).fill(text);
}

/** Fills each input, keyed by its label. */
export async function fillInputs(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(page, label, text);
  }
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

/** Clicks the button `label` and returns the text of the file that it downloads. */
export async function readDownload(page, label) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, label)]);
  return readFile(await download.path(), 'utf8');
}
