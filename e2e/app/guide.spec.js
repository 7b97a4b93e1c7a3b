import { seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  fillInputs,
  getInput,
  getSectionTile,
  openTab,
} from '../support/interactions';

async function listRecords(parent, path) {
  return (await parent.get(path)).items;
}

async function choosePhoto(page, buttonName) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles('assets/icon.png');
}

test('acceptance check 2: address and WiFi password give the Home ring 22%', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await getSectionTile(page, 'Home').click();
  await fillInputs(page, { Address: '418 Alder Street', 'WiFi password': 'maple-otter-27' });
  await clickButton(page, 'Save');

  await expect(getSectionTile(page, 'Home')).toHaveAccessibleName('Home, 22%, Add cross streets');
  await expect
    .poll(() => parent.get('/v1/household'))
    .toMatchObject({ address: '418 Alder Street', wifiPassword: 'maple-otter-27' });
});

test('acceptance check 3: deleting the only child empties the list and the ring', async ({
  openApp,
  parent,
}) => {
  await parent.post('/v1/children', { name: 'Leo', allergies: 'Peanuts' });
  const page = await openApp(parent);
  await expect(getSectionTile(page, 'Children')).toContainText('13%');

  await getSectionTile(page, 'Children').click();
  await clickButton(page, /^Leo/);
  await clickButton(page, 'Delete child');
  await clickButton(page.getByRole('dialog', { name: 'Delete Leo?' }), 'Delete');

  await expect(page.getByText('No children yet')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getSectionTile(page, 'Children')).toHaveAccessibleName('Children, 0%, Add a child');
  expect(await listRecords(parent, '/v1/children')).toEqual([]);
});

test('acceptance check 9: an hourly rate of "abc" blocks the save with an error', async ({
  openApp,
  parent,
}) => {
  const page = await openApp(parent);
  await openTab(page, 'Sitters');
  await clickButton(page, 'Add a sitter');
  await fillInputs(page, { Name: 'Maya', 'Hourly rate': 'abc' });
  await clickButton(page, 'Save');

  await expect(page.getByText('Enter an amount, like 18 or 18.50.')).toBeVisible();
  await expect(getInput(page, 'Hourly rate')).toBeFocused();
  await expect(getInput(page, 'Hourly rate')).toHaveValue('abc');
  expect(await listRecords(parent, '/v1/sitters')).toEqual([]);
});

test('saving scrolls to an invalid field that is off the screen', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await getSectionTile(page, 'Children').click();
  await clickButton(page, 'Add a child');
  await fillInputs(page, { 'Pediatrician’s phone': '555 01', Name: 'Leo' });
  await expect(getInput(page, 'Pediatrician’s phone')).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(page.getByText('That looks short.')).toBeInViewport();
});

test('quick start saves each step and ends in the composer', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await clickButton(page, 'Get started');
  await fillInputs(page, { 'Your name': 'Dana', 'Your phone': '(202) 555-0142' });
  await clickButton(page, 'Continue');
  await fillInputs(page, { Address: '418 Alder Street' });
  await clickButton(page, 'Continue');
  await fillInputs(page, { Name: 'Leo', Allergies: 'Peanuts' });
  await clickButton(page, 'Add another child');
  await expect(getInput(page, 'Name')).toBeEmpty();
  await fillInputs(page, { Name: 'Ava' });
  await page.getByRole('checkbox', { name: 'None for Allergies' }).click();
  await clickButton(page, 'Continue to sharing');

  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Ava/ })).toBeChecked();
  await expect
    .poll(() => parent.get('/v1/guide'))
    .toMatchObject({
      profile: { name: 'Dana', phone: '(202) 555-0142', timeZone: 'America/New_York' },
      household: { address: '418 Alder Street' },
      children: [
        { name: 'Leo', allergies: 'Peanuts' },
        { name: 'Ava', allergies: '', hasNoKnownAllergies: true },
      ],
    });
});

test('a photo chosen for a new child is uploaded with the child', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await getSectionTile(page, 'Children').click();
  await clickButton(page, 'Add a child');
  await choosePhoto(page, 'Add photo');
  await expect(page.getByRole('button', { name: 'Edit photo' })).toBeVisible();
  await fillInputs(page, { Name: 'Leo' });
  await clickButton(page, 'Save');

  await expect
    .poll(() => listRecords(parent, '/v1/children'))
    .toMatchObject([{ name: 'Leo', photoUrl: expect.any(String) }]);
  const otherDevice = await openApp(parent);
  await getSectionTile(otherDevice, 'Children').click();
  await expect(otherDevice.getByRole('button', { name: /^Leo/ }).locator('img')).toBeAttached();
});

test('removing a photo removes it from the server', async ({ openApp, parent }) => {
  const { id } = await parent.post('/v1/children', { name: 'Leo' });
  const getPhotoUrl = async () => (await parent.get(`/v1/children/${id}`)).photoUrl;
  const page = await openApp(parent);
  await getSectionTile(page, 'Children').click();
  await clickButton(page, /^Leo/);
  await choosePhoto(page, 'Add photo');
  await expect.poll(getPhotoUrl).not.toBeNull();

  await clickButton(page, 'Edit photo');
  await clickButton(page, 'Remove photo');

  await expect.poll(getPhotoUrl).toBeNull();
});

test('two children named Sam are edited separately', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await getSectionTile(page, 'Children').click();
  for (const allergies of ['Peanuts', 'Milk']) {
    await clickButton(page, 'Add a child');
    await fillInputs(page, { Name: 'Sam', Allergies: allergies });
    await clickButton(page, 'Save');
  }

  await clickButton(page, /^Sam.*Milk/);
  await fillInputs(page, { Allergies: 'Milk, eggs' });
  await clickButton(page, 'Save');

  await expect
    .poll(() => listRecords(parent, '/v1/children'))
    .toMatchObject([
      { name: 'Sam', allergies: 'Peanuts' },
      { name: 'Sam', allergies: 'Milk, eggs' },
    ]);
});

test('editing a medicine keeps the id that its doses refer to', async ({ openApp, parent }) => {
  const [leo] = (await seedDemoGuide(parent)).children;
  const page = await openApp(parent);
  await getSectionTile(page, 'Children').click();
  await clickButton(page, /^Leo/);
  await clickButton(page, /^Children's ibuprofen, 5 mL/);
  await fillInputs(page, { Dose: '7.5 mL' });
  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await parent.get(`/v1/children/${leo.id}`)).medicines)
    .toEqual([{ ...leo.medicines[0], dose: '7.5 mL' }, leo.medicines[1]]);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test(`a birth date of March 1 stays March 1 in ${timezoneId}`, async ({ openApp, parent }) => {
    const page = await openApp(parent, { timezoneId });
    await getSectionTile(page, 'Children').click();
    await clickButton(page, 'Add a child');
    await fillInputs(page, { Name: 'Leo' });
    await clickButton(page, /^Date of birth/);
    await fillInputs(page, { 'Date of birth': '2023-03-01' });
    await clickButton(page, 'Done');
    await expect(page.getByText('March 1, 2023')).toBeVisible();
    await clickButton(page, 'Save');

    await expect
      .poll(() => listRecords(parent, '/v1/children'))
      .toMatchObject([{ birthDate: '2023-03-01' }]);
  });
}
