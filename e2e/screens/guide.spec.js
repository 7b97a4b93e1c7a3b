import { createDemoLink, logDemoEntries, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  fillInputs,
  getInput,
  getSectionTile,
  openTab,
} from '../support/interactions';

async function openDemoSection({ openApp, parent }, title) {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await getSectionTile(page, title).click();
  return page;
}

test('Home while loading and after a failure', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await expect(getSectionTile(page, 'Home')).toBeVisible();
  // Each reload starts signed in, with no cached guide.
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => !key.includes('secret'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.route('**/v1/guide', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'guide-home-loading');

  await page.route('**/v1/guide', (route) => route.abort());
  await page.reload();
  await captureWithText(page, 'Retry', 'guide-home-failed');
});

test('empty Home and quick start', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await captureWithText(page, 'Start with your home', 'guide-home-empty');
  await clickButton(page, 'Get started');
  await captureWithText(page, 'Step 1 of 3', 'guide-quick-start-profile');
  await clickButton(page, 'Skip');
  await captureWithText(page, 'Step 2 of 3', 'guide-quick-start-address');
  await clickButton(page, 'Skip');
  await fillInputs(page, { Name: 'Leo', Allergies: 'Peanuts' });
  await clickButton(page, 'Add another child');
  await captureWithText(page, 'In your guide: Leo', 'guide-quick-start-children');
});

test('Home and a child during a live session', async ({ openApp, parent }) => {
  const guide = await seedDemoGuide(parent);
  await logDemoEntries(parent, guide, await createDemoLink(parent, guide));
  const page = await openApp(parent);
  await captureWithText(page, 'Maya is with Leo', 'guide-home');
  await getSectionTile(page, 'Children').click();
  await captureWithText(page, 'Allergies: Peanuts', 'guide-children');
  await clickButton(page, /^Leo/);
  await captureWithText(page, 'Log a dose', 'guide-child');
});

test('a child with an error, a draft and a deletion', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Children');
  await clickButton(page, /^Ava/);
  await fillInputs(page, { 'Pediatrician’s phone': '555 01' });
  await clickButton(page, 'Save');
  await captureWithText(page, 'That looks short', 'guide-child-invalid');
  await clickButton(page, 'Back');
  await clickButton(page, /^Ava/);
  await captureWithText(page, 'We kept your changes', 'guide-child-draft');
  await clickButton(page, 'Delete child');
  await captureWithText(page, 'Delete Ava?', 'guide-child-delete');
});

test('a new sibling', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Children');
  await clickButton(page, 'Add a child');
  await captureWithText(page, 'Copy from a sibling', 'guide-child-new');
  await page.evaluate(() => (window.backsoonDeniedPermissions = ['photos']));
  await clickButton(page, 'Add photo');
  await captureWithText(page, 'Open Settings', 'guide-child-photo-denied');
  await clickButton(page, 'Add a medicine');
  await captureWithText(page, 'Medicine name', 'guide-child-medicine');
});

test('an edit made offline', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Children');
  await clickButton(page, /^Ava/);
  await page.context().setOffline(true);
  await fillInputs(page, { 'Bedtime routine': 'Two songs' });
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Ava.*Pending/ })).toBeVisible();
  await captureScreen(page, 'guide-children-pending');
  await clickButton(page, /^Ava/);
  await captureWithText(page, 'Add photo', 'guide-child-pending');
  await clickButton(page, 'Back');
  await expect(getInput(page, 'Name')).toBeHidden();
  await clickButton(page, 'Back');
  await expect(getSectionTile(page, 'Children')).toContainText('Pending');
  await captureScreen(page, 'guide-home-pending');
});

test('very long content', async ({ openApp, parent }) => {
  const name = 'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley the Third';
  const allergies = 'Peanuts, tree nuts, sesame, shellfish, eggs, penicillin and latex. '.repeat(4);
  await parent.post('/v1/children', { name, allergies });
  const page = await openApp(parent);
  await captureWithText(page, name, 'guide-home-long');
  await getSectionTile(page, 'Children').click();
  await captureWithText(page, 'Allergies:', 'guide-children-long');
  await clickButton(page, /^Maximiliana/);
  await captureWithText(page, 'Add photo', 'guide-child-long');
});

test('empty sections', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  for (const [title, text, name] of [
    ['Home', 'Where you live', 'household-empty'],
    ['Contacts', 'Add a hospital', 'contacts-empty'],
    ['Children', 'No children yet', 'children-empty'],
  ]) {
    await getSectionTile(page, title).click();
    await captureWithText(page, text, `guide-${name}`);
    await clickButton(page, 'Back');
  }
});

test('Home and Health & Safety editors', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Home');
  await captureWithText(page, 'Where you live', 'guide-household');
  await clickButton(page, 'Back');
  await getSectionTile(page, 'Health & Safety').click();
  await captureWithText(page, 'If there is a fire', 'guide-safety');
});

test('Contacts', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Contacts');
  await captureWithText(page, 'Minh Nguyen', 'guide-contacts');
  await clickButton(page, 'Reorder');
  await captureWithText(page, 'Done', 'guide-contacts-reorder');
  await clickButton(page, 'Add urgent care');
  await captureWithText(page, 'Type', 'guide-facility-new');
});

test('Pets and Activities', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Activities');
  await captureWithText(page, 'Library story time', 'guide-activities');
  await clickButton(page, 'Back');
  await getSectionTile(page, 'Pets').click();
  await captureWithText(page, 'Beagle', 'guide-pets');
  await clickButton(page, /^Biscuit/);
  await captureWithText(page, 'Daily care', 'guide-pet');
});

test('Sitters', async ({ openApp, parent }) => {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await openTab(page, 'Sitters');
  await captureWithText(page, 'Grandma Ruth', 'guide-sitters');
  await clickButton(page, /^Maya/);
  await captureWithText(page, 'Hours and pay', 'guide-sitter');
  await clickButton(page, /^Edit details/);
  await captureWithText(page, 'Hourly rate', 'guide-sitter-editor');
});

test('a first sitter without access to contacts', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openTab(page, 'Sitters');
  await captureWithText(page, 'No sitters yet', 'guide-sitters-empty');
  await page.evaluate(() => (window.backsoonDeniedPermissions = ['contacts']));
  await clickButton(page, 'Add a sitter');
  await clickButton(page, 'Import from contacts');
  await captureWithText(page, 'Open Settings', 'guide-sitter-contacts-denied');
});

test('Profile', async ({ openApp, parent }) => {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await openTab(page, 'Settings');
  await clickButton(page, /^Dana/);
  await captureWithText(page, 'Emergency services', 'guide-profile');
  await clickButton(page, /^Home time zone/);
  await fillInputs(page, { 'Search by name or country': 'austral' });
  await captureWithText(page, 'Sydney', 'guide-profile-time-zone');
});
