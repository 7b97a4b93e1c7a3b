import { createParent, TEST_PASSWORD } from '../../dev/seed/createParent';
import { createDemoLink, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { editAllergiesOffline, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { clickButton, readDownload } from '../support/interactions';

const SECTION_NAMES = ['Home', 'Contacts', 'Children', 'Pets', 'Activities', 'Health & Safety'];

test('acceptance check 1: a new account sees the Paywall, and six rings at 0% after buying', async ({
  openApp,
}) => {
  const page = await openApp();

  await signUp(page, { email: `new-${crypto.randomUUID()}@example.com`, password: TEST_PASSWORD });
  await expect(page.getByRole('heading', { name: /Write it once/ })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await clickButton(page, /^Subscribe for/);

  for (const sectionName of SECTION_NAMES) {
    await expect(page.getByRole('button', { name: `${sectionName}, 0%` })).toBeVisible();
  }
});

for (const [outcome, expectedNotice] of [
  ['failure', 'We couldn’t start your subscription'],
  ['cancel', 'Purchase cancelled'],
]) {
  test(`the purchase outcome "${outcome}" leaves the Paywall`, async ({ openApp, server }) => {
    const page = await openApp(await createParent(server.api, { subscriptionStatus: 'none' }));
    await page.evaluate((value) => (window.backsoonBillingOutcome = value), outcome);

    await clickButton(page, /^Subscribe for/);

    await expect(page.getByRole('alert')).toContainText(expectedNotice);
    await expect(page.getByRole('tab')).toHaveCount(0);
  });
}

test.describe('when the subscription lapses', () => {
  let link;

  test.beforeEach(async ({ parent }) => {
    link = await createDemoLink(parent, await seedDemoGuide(parent));
  });

  async function lapseWithUnsentEdit(page, parent) {
    await editAllergiesOffline(page, 'Leo', 'Sesame');
    await parent.setSubscription('expired');
    await page.context().setOffline(false);
  }

  test('the Paywall shows the unsent edit and the card says to confirm allergies', async ({
    openApp,
    openCard,
    parent,
  }) => {
    const page = await openApp(parent);

    await lapseWithUnsentEdit(page, parent);

    await expect(page.getByRole('heading', { name: 'Your subscription has ended' })).toBeVisible();
    await expect(page.getByText('Allergies: Sesame')).toBeVisible();
    const card = await openCard(link.url);
    await expect(card.getByText('Confirm the allergies with the parent.')).toBeVisible();
  });

  test('renewing sends the unsent edit', async ({ openApp, parent }) => {
    const page = await openApp(parent);
    await lapseWithUnsentEdit(page, parent);

    await clickButton(page, /^Subscribe for/);

    await expect
      .poll(async () => (await parent.get('/v1/guide')).children[0].allergies)
      .toBe('Sesame');
  });

  test('the Paywall shows an unacknowledged incident', async ({ openApp, parent }) => {
    await parent.setSubscription('expired');
    await parent.post(`/c/${link.token}/log`, { type: 'incident', text: 'Bumped a knee' });

    const page = await openApp(parent);

    await expect(page.getByText(/Bumped a knee/)).toBeVisible();
  });

  test('the parent can still revoke a link', async ({ openApp, parent }) => {
    await parent.setSubscription('expired');
    const page = await openApp(parent);

    await clickButton(page, /^Your links/);
    await clickButton(page, /^Revoke/);
    await clickButton(page.getByRole('dialog'), /^Revoke/);

    await expect.poll(async () => (await fetch(link.url)).status).toBe(410);
  });

  test('the parent can still export the guide', async ({ openApp, parent }) => {
    await parent.setSubscription('expired');
    const page = await openApp(parent);

    expect(await readDownload(page, /^Export my data/)).toContain('Biscuit');
  });
});
