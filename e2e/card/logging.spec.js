import {
  expect,
  fillLogSheet,
  getEntryList,
  getLogSheet,
  getUnsentList,
  logEntry,
  test,
  waitForScript,
} from '../support/card';

const MINUTE_MS = 60_000;

test('an entry for one child takes three taps', async ({
  createLink,
  guide,
  listEntries,
  openCard,
}) => {
  const [leo] = guide.children;
  const link = await createLink({ childIds: [leo.id] });
  const page = await openCard(link.url);
  await waitForScript(page);

  await page.getByRole('link', { name: 'Log', exact: true }).tap();
  await page.getByRole('radio', { name: 'Nap' }).tap();
  await page.getByRole('button', { name: /^Log nap at/ }).tap();

  await expect.poll(() => listEntries(link)).toMatchObject([{ type: 'nap', childIds: [leo.id] }]);
});

test('three taps on Log and a lost response give one entry', async ({
  createLink,
  listEntries,
  openCard,
}) => {
  const link = await createLink();
  const page = await openCard(link.url);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.context().route('**/log', loseResponse, { times: 1 });
  const sheet = await fillLogSheet(page, { type: 'Nap', who: 'Ava' });

  await sheet.getByRole('button').evaluate((button) => [1, 2, 3].forEach(() => button.click()));

  await expect(getEntryList(page)).toContainText('Nap · Ava');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  expect(await listEntries(link)).toHaveLength(1);
});

test('the sheet asks who an entry is about', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);
  const sheet = await fillLogSheet(page, { type: 'Meal' });

  await sheet.getByRole('button').click();

  await expect(sheet.getByRole('alert')).toHaveText('Choose who this is about.');
});

test('a backdated entry is right on a phone whose clock is wrong', async ({
  createLink,
  listEntries,
  openDevice,
}) => {
  const link = await createLink();
  const page = await openDevice();
  await page.clock.setFixedTime('2031-05-01T12:00:00Z');
  await page.goto(link.url);

  await logEntry(page, { type: 'Meal', who: 'Leo', when: '30 min ago' });

  await expect(getEntryList(page)).toContainText('Meal · Leo');
  const [{ createdAt, occurredAt }] = await listEntries(link);
  expect(Math.round((Date.parse(createdAt) - Date.parse(occurredAt)) / MINUTE_MS)).toBe(30);
});

test('the sitter takes an entry back', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);
  await logEntry(page, { type: 'Diaper', who: 'Ava' });

  await page.getByText('Take back').click();
  await page.getByRole('button', { name: 'Yes, take it back' }).click();

  await expect(getEntryList(page).locator('s')).toHaveText('Diaper · Ava');
});

test('a refused entry stays on the page until it is discarded', async ({
  createLink,
  openCard,
}) => {
  const page = await openCard((await createLink()).url);
  const json = { code: 'limit_exceeded', message: 'This session is full.', fields: {} };
  await page.context().route('**/log', (route) => route.fulfill({ status: 400, json }));

  await logEntry(page, { type: 'Note', text: 'Out of wipes' });

  await expect(getUnsentList(page)).toContainText(/Out of wipes\s+This session is full./);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(getUnsentList(page)).toBeHidden();
});

test('an entry that meets a proxy’s error page is sent again', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);
  const errorPage = { status: 404, contentType: 'text/html', body: '<h1>Not Found</h1>' };
  await page.context().route('**/log', (route) => route.fulfill(errorPage));
  await logEntry(page, { type: 'Nap', who: 'Ava' });
  await expect(page.locator('#toast')).toHaveText('Not sent yet.');

  await page.context().unroute('**/log');

  await expect(getEntryList(page)).toContainText('Nap · Ava');
});

test('an incident offers a call until the parent has seen it', async ({
  createLink,
  listEntries,
  openCard,
  parent,
}) => {
  const link = await createLink();
  const page = await openCard(link.url);
  await page.getByRole('link', { name: 'Safety' }).click();

  await logEntry(page, { type: 'Incident', who: 'Leo', text: 'Bumped his head' });

  const callLink = page.locator('#open-incident').getByRole('link', { name: 'Call Dana' });
  await expect(callLink).toBeInViewport();
  const [incident] = await listEntries(link);
  await parent.post(`/v1/entries/${incident.id}/acknowledge`);
  await expect(getEntryList(page)).toContainText('Seen by Dana');
  await expect(callLink).toBeHidden();
});

test('an entry can be logged by keyboard alone', async ({ createLink, guide, openCard }) => {
  const page = await openCard((await createLink({ childIds: [guide.children[0].id] })).url);
  const logLink = page.getByRole('link', { name: 'Log', exact: true });

  await logLink.press('Enter');
  await expect(getLogSheet(page)).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Tab', 'ArrowRight', 'Enter']) await page.keyboard.press(key);

  await expect(getEntryList(page)).toContainText('Nap · Leo');
  await expect(logLink).toBeFocused();
});

test('Back and Escape close the sheet and keep its text', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);
  const sheet = await fillLogSheet(page, { type: 'Note', text: 'Half a sent' });

  await page.goBack();
  await expect(sheet).toBeHidden();
  await page.goForward();
  await expect(sheet.getByLabel('Anything to add?')).toHaveValue('Half a sent');
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
});
