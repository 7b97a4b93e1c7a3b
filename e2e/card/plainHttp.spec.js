import { findChromium } from '../../dev/scripts/findChromium';
import { enterPin, expect, getEntryList, logEntry, test, waitForScript } from '../support/card';

// Browsers treat localhost as secure, so the server gets another name for the same address.
const LAN_HOST = 'backsoon.test';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`, '--no-proxy-server'],
  },
});

test('reading, the PIN and logging work on plain HTTP', async ({ createLink, openCard }) => {
  const link = await createLink({ pin: '4821' });
  const page = await openCard(link.url.replace('localhost', LAN_HOST));
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);

  await enterPin(page, '4821');
  await waitForScript(page);
  await logEntry(page, { type: 'Meal', who: 'Leo' });

  await expect(getEntryList(page)).toContainText('Meal · Leo');
  await expect(page.getByText('This browser has no offline copy.')).toBeVisible();
});
