import { expect } from '@playwright/test';
import { clickButton, fillField, openTab } from './interactions';

export async function submitCredentials(page, { email, password }, submitLabel = 'Sign in') {
  await expect(page.getByRole('button', { name: submitLabel, exact: true })).toBeVisible();
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await clickButton(page, submitLabel);
}

export async function signUp(page, credentials) {
  await clickButton(page, 'Get started');
  await submitCredentials(page, credentials, 'Create account');
}

export async function requestResetCode(page, email) {
  await clickButton(page, 'I have an account');
  await fillField(page, 'E-mail', email);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
}

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

/** Waits for a mail to `email` that holds a six-digit code, and returns the code. */
export async function waitForMailedCode(server, email) {
  async function findCode() {
    const mail = (await server.listMail()).find(({ to }) => to === email);
    return mail?.text.match(/\b\d{6}\b/)?.[0];
  }
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

/** Opens the child's editor, disconnects the device, and saves `allergies`. */
export async function editAllergiesOffline(page, childName, allergies) {
  await clickButton(page, /^Children, /);
  await clickButton(page, new RegExp(`^${childName}`));
  await page.context().setOffline(true);
  await fillField(page, 'Allergies', allergies);
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
}
