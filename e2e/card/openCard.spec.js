import {
  expect,
  fillLogSheet,
  getEntryList,
  getHeading,
  logEntry,
  test,
  waitForOfflineCopy,
  waitForScript,
} from '../support/card';

function changeAllergies(parent, child, allergies) {
  return parent.put(`/v1/children/${child.id}`, { ...child, allergies });
}

test('an edit shows without a reload and disturbs nothing', async ({
  createLink,
  guide,
  openCard,
  parent,
}) => {
  const page = await openCard((await createLink()).url);
  await page.getByText('Alarm code').click();
  const getCodePosition = async () => Math.round((await page.getByText('7351').boundingBox()).y);
  const expectedPosition = await getCodePosition();
  const sheet = await fillLogSheet(page, { type: 'Meal', who: 'Ava', text: 'Ate half of' });

  await changeAllergies(parent, guide.children[0], 'Peanuts, sesame');

  await expect(page.locator('#emergency-block')).toContainText('Peanuts, sesame');
  await expect(sheet.getByLabel('Anything to add?')).toBeFocused();
  await expect(sheet.getByLabel('Anything to add?')).toHaveValue('Ate half of');
  await expect(sheet.locator('input:checked')).toHaveCount(2);
  expect(await getCodePosition()).toBe(expectedPosition);
});

test('an unchanged card is refreshed without a body', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);

  const response = await page.waitForResponse((candidate) => candidate.status() === 304);

  expect(response.url()).toContain('/content');
});

test('a parent’s note is announced wherever the sitter is', async ({
  createLink,
  openCard,
  parent,
}) => {
  const link = await createLink();
  const page = await openCard(link.url);
  await page.getByRole('link', { name: 'Safety' }).click();

  await parent.post(`/v1/sessions/${link.liveSessionId}/entries`, { text: 'Home by ten' });

  await expect(page.getByText('New note from Dana: Home by ten')).toBeInViewport();
});

test('a nap logged after the session ended joins that session', async ({
  createLink,
  listEntries,
  openCard,
  parent,
}) => {
  const link = await createLink({ durationHours: null });
  const page = await openCard(link.url);
  await parent.post(`/v1/sessions/${link.liveSessionId}/end`);
  await expect(getHeading(page)).toHaveText('This session has ended');

  await logEntry(page, { type: 'Nap', who: 'Ava' });

  await expect.poll(() => listEntries(link)).toMatchObject([{ type: 'nap' }]);
  expect((await parent.get('/v1/sessions?state=live')).items).toEqual([]);
});

test('the ended page opens the card in a new session', async ({ createLink, openCard, parent }) => {
  const link = await createLink({ durationHours: null });
  const page = await openCard(link.url);
  await logEntry(page, { type: 'Nap', who: 'Ava' });
  await expect(getEntryList(page)).toContainText('Nap · Ava');
  await parent.post(`/v1/sessions/${link.liveSessionId}/end`);

  await page.getByRole('button', { name: 'Open the card' }).click();

  await expect(getEntryList(page)).toContainText('Nothing logged yet.');
});

test('check-in asks again after an allergy changes', async ({
  createLink,
  guide,
  openCard,
  parent,
}) => {
  const link = await createLink({ sitterId: null });
  const page = await openCard(link.url);
  const getSession = () => parent.get(`/v1/sessions/${link.liveSessionId}`);
  await page.getByLabel('Your name').fill('Оля');
  await page.getByLabel('I’ve read the allergies').check();
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText('Hi Оля, you’re with')).toBeVisible();

  await changeAllergies(parent, guide.children[0], 'Sesame');

  await expect(page.locator('#allergies-changed')).toBeVisible();
  await page.getByLabel('I’ve read the allergies').check();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect
    .poll(getSession)
    .toMatchObject({ checkInName: 'Оля', allergiesConfirmedAt: expect.any(String) });
});

for (const [timezoneId, expectedPattern] of [
  ['America/New_York', /[AP]M$/],
  ['America/Los_Angeles', /[AP]M E[SD]T$/],
]) {
  test(`a viewer in ${timezoneId} sees times as ${expectedPattern}`, async ({
    createLink,
    openCard,
  }) => {
    const page = await openCard((await createLink()).url, { timezoneId });
    await waitForScript(page);

    await expect(page.getByText('Back by')).toHaveText(expectedPattern, { useInnerText: true });
  });
}

test('the WiFi password can be copied', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url, { permissions: ['clipboard-read'] });

  await page.getByText('WiFi password').click();
  await page.getByRole('button', { name: 'Copy' }).click();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('maple-otter-27');
});

test('a printed card has the routines and no code, even a revealed one', async ({
  createLink,
  openCard,
}) => {
  const page = await openCard((await createLink()).url);
  await page.getByText('Alarm code').click();

  await page.emulateMedia({ media: 'print' });

  const printedText = await page.locator('body').innerText();
  expect(printedText).toContain('Bath at 7.\nTwo books, hall light on.\nLights out by 7:45.');
  expect(printedText).not.toMatch(/7351|9046|maple-otter|Lift the back door/);
});

test('the card loads with no console error and nothing from another origin', async ({
  createLink,
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const problems = [];
  page.on('console', (message) => problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'request',
    (request) => request.url().startsWith(server.url) || problems.push(request.url()),
  );

  await page.goto((await createLink()).url);
  await waitForOfflineCopy(page);

  expect(problems).toEqual([]);
});

test('the card and its overlays reflow at 320 px with 200% text', async ({
  createLink,
  openCard,
}) => {
  const link = await createLink();
  const page = await openCard(link.url, { viewport: { width: 320, height: 568 } });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

  for (const fragment of ['', '#emergency', '#log']) {
    await page.evaluate((hash) => (location.hash = hash), fragment);
    const overflowingElements = await page.evaluate(() =>
      [...document.querySelectorAll('body *')]
        .filter((element) => element.getBoundingClientRect().right > innerWidth)
        .map((element) => element.outerHTML.slice(0, 100)),
    );
    expect(overflowingElements).toEqual([]);
  }
});
