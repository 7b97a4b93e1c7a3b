import {
  expect,
  fillLogSheet,
  getEntryList,
  logEntry,
  test,
  waitForOfflineCopy,
} from '../support/card';

const LEO_IBUPROFEN = { type: 'Medicine', medicine: /Leo · Children's ibuprofen/ };

test('a dose on one link warns on another, and can still be recorded', async ({
  createLink,
  listEntries,
  openCard,
}) => {
  const secondLink = await createLink();
  const firstPage = await openCard((await createLink()).url);
  const secondPage = await openCard(secondLink.url);
  await logEntry(firstPage, LEO_IBUPROFEN);
  await expect(getEntryList(firstPage)).toContainText('5 mL');

  const sheet = await fillLogSheet(secondPage, LEO_IBUPROFEN);

  await expect(sheet.getByText(/It’s too soon.*Next from/)).toBeVisible();
  await expect(sheet.getByRole('link', { name: 'Call Dana' })).toHaveAttribute(
    'href',
    'tel:2025550142',
  );
  await sheet.getByRole('button', { name: 'Record anyway' }).click();
  await expect.poll(() => listEntries(secondLink)).toMatchObject([{ dose: { flag: 'early' } }]);
});

test('twins on the same medicine are tracked apart', async ({
  createLink,
  guide,
  listEntries,
  openCard,
  parent,
}) => {
  const [leo] = guide.children;
  const twin = await parent.post('/v1/children', { name: 'Max', medicines: leo.medicines });
  const link = await createLink({ childIds: [leo.id, twin.id] });
  const page = await openCard(link.url);
  await logEntry(page, LEO_IBUPROFEN);
  await expect(getEntryList(page)).toContainText('5 mL');

  const sheet = await fillLogSheet(page, { type: 'Medicine', medicine: /Max · Children's/ });
  await expect(sheet.getByText('It’s too soon')).toBeHidden();
  await sheet.getByRole('button', { name: 'Log medicine' }).click();

  await expect
    .poll(async () => (await listEntries(link)).map(({ dose }) => [dose.childId, dose.flag]))
    .toEqual([
      [leo.id, 'none'],
      [twin.id, 'none'],
    ]);
});

test('a dose that is not sent yet warns about the next one', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink()).url);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await logEntry(page, LEO_IBUPROFEN);

  const sheet = await fillLogSheet(page, LEO_IBUPROFEN);

  await expect(sheet.getByText('It isn’t sent yet.')).toBeVisible();
  await expect(sheet.getByText('dose times may be out of date')).toBeVisible();
});
