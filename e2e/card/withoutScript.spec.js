import {
  enterPin,
  expect,
  fillLogSheet,
  getEntryList,
  getHeading,
  getLogSheet,
  logEntry,
  test,
} from '../support/card';

const WITHOUT_SCRIPT = { javaScriptEnabled: false };

test('a sitter passes the PIN, reveals a code and logs', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink({ pin: '0042' })).url, WITHOUT_SCRIPT);

  await enterPin(page, '0042');
  await expect(getHeading(page)).toHaveText('Leo and Ava');
  await expect(page.getByText('7351')).toBeHidden();
  await page.getByText('Alarm code').click();
  await expect(page.getByText('7351')).toBeVisible();
  await logEntry(page, { type: 'Nap', who: 'Ava' });

  await expect(getEntryList(page).getByText('Nap · Ava')).toBeInViewport();
});

test('a refused form stays open with its text', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url, WITHOUT_SCRIPT);
  const text = 'z'.repeat(501);

  const sheet = await fillLogSheet(page, { type: 'Note', text });
  await sheet.getByRole('button').click();

  await expect(sheet.getByRole('alert')).toHaveText('Use at most 500 characters.');
  await expect(sheet.getByLabel('Anything to add?')).toHaveValue(text);
});

test('the emergency view opens and closes with no request', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url, WITHOUT_SCRIPT);
  await page.context().setOffline(true);
  const view = page.getByRole('dialog', { name: 'Emergency' });

  await page.getByRole('link', { name: 'Emergency', exact: true }).click();

  await expect(view.getByRole('link', { name: 'Call 911' })).toHaveAttribute('href', 'tel:911');
  await expect(view.getByText('418 Alder Street')).toBeInViewport();
  await expect(view).toContainText(/Leo, \d+ years old, 38 lb/);
  for (const text of [
    'Peanuts',
    'Mild asthma',
    'use the EpiPen',
    'Poison Control',
    'Dr. Patel',
    '555-0119',
    'The big oak',
  ]) {
    await expect(view).toContainText(text);
  }
  await view.getByRole('link', { name: 'Back to the card' }).click();
  await expect(getHeading(page)).toBeVisible();
});

test('a dose given after the page loaded still warns', async ({
  createLink,
  guide,
  openCard,
  parent,
}) => {
  const page = await openCard((await createLink()).url, WITHOUT_SCRIPT);
  const [leo] = guide.children;
  await parent.post('/v1/doses', { childId: leo.id, medicineId: leo.medicines[0].id });

  await fillLogSheet(page, { type: 'Medicine', medicine: 'ibuprofen' });
  await getLogSheet(page).getByRole('button').click();

  await expect(getLogSheet(page).getByText('It’s too soon')).toBeVisible();
  await expect(getLogSheet(page).getByRole('link', { name: 'Call Dana' })).toBeVisible();
  await getLogSheet(page).getByRole('button').click();
  await expect(getEntryList(page)).toContainText('This dose was early.');
});
