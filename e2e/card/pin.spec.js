import {
  enterPin,
  expect,
  getHeading,
  readBrowserStorage,
  test,
  waitForOfflineCopy,
} from '../support/card';

test('acceptance check 5: five wrong PINs lock the card for 15 minutes', async ({
  createLink,
  openCard,
  server,
}) => {
  const link = await createLink({ pin: '4821' });
  const page = await openCard(link.url);

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '1111');
    await expect(page.getByRole('alert')).toHaveText(`That’s not it. ${triesLeft} left.`);
  }
  await enterPin(page, '1111');
  await expect(page.getByText('Try again in 15 minutes')).toBeVisible();

  await server.advanceClock(14 * 60);
  await page.getByRole('link', { name: 'Try again' }).click();
  await expect(page.getByText('Try again in 1 minute')).toBeVisible();

  await server.advanceClock(60);
  await page.getByRole('link', { name: 'Try again' }).click();
  await enterPin(page, '4821');
  await expect(getHeading(page)).toHaveText('Leo and Ava');
});

test('a changed PIN clears the open card and its offline copy', async ({
  createLink,
  openCard,
  parent,
}) => {
  const link = await createLink({ pin: '4821' });
  const page = await openCard(link.url);
  await enterPin(page, '4821');
  await waitForOfflineCopy(page);

  await parent.put(`/v1/share-links/${link.id}`, { pin: '9305' });

  await expect(getHeading(page)).toHaveText('Enter the PIN');
  expect(await page.content()).not.toContain('Alder');
  await expect.poll(() => readBrowserStorage(page)).toBe('');
});
