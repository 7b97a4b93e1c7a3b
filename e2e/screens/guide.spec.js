import { createDemoLink, logDemoEntries, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { clickButton } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { fillInputs, getInput, getSectionTile } from '../support/guide';

/** Captures the screen once `text` shows on it. */
async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, `guide-${name}`);
}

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
  await captureWithText(page, 'Retry', 'home-failed');
});

test('empty Home and quick start', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await captureWithText(page, 'Start with your home', 'home-empty');
  await clickButton(page, 'Get started');
  await captureWithText(page, 'Step 1 of 3', 'quick-start-profile');
  await clickButton(page, 'Skip');
  await captureWithText(page, 'Step 2 of 3', 'quick-start-address');
  await clickButton(page, 'Skip');
  await fillInputs(page, { Name: 'Leo', Allergies: 'Peanuts' });
  await clickButton(page, 'Add another child');
  await captureWithText(page, 'In your guide: Leo', 'quick-start-children');
});

test('Home and a child during a live session', async ({ openApp, parent }) => {
  const guide = await seedDemoGuide(parent);
  await logDemoEntries(parent, guide, await createDemoLink(parent, guide));
  const page = await openApp(parent);
  await captureWithText(page, 'Maya is with Leo', 'home');
  await getSectionTile(page, 'Children').click();
  await captureWithText(page, 'Allergies: Peanuts', 'children');
  await clickButton(page, /^Leo/);
  await captureWithText(page, 'Log a dose', 'child');
});

test('a child with an error, a draft and a deletion', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Children');
  await clickButton(page, /^Ava/);
  await fillInputs(page, { 'Pediatrician’s phone': '555 01' });
  await clickButton(page, 'Save');
  await captureWithText(page, 'That looks short', 'child-invalid');
  await clickButton(page, 'Back');
  await clickButton(page, /^Ava/);
  await captureWithText(page, 'We kept your changes', 'child-draft');
  await clickButton(page, 'Delete child');
  await captureWithText(page, 'Delete Ava?', 'child-delete');
});

test('a new sibling', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Children');
  await clickButton(page, 'Add a child');
  await captureWithText(page, 'Copy from a sibling', 'child-new');
  await page.evaluate(() => (window.backsoonDeniedPermissions = ['photos']));
  await clickButton(page, 'Add photo');
  await captureWithText(page, 'Open Settings', 'child-photo-denied');
  await clickButton(page, 'Add a medicine');
  await captureWithText(page, 'Medicine name', 'child-medicine');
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
  await captureWithText(page, 'Add photo', 'child-pending');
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
  await captureWithText(page, name, 'home-long');
  await getSectionTile(page, 'Children').click();
  await captureWithText(page, 'Allergies:', 'children-long');
  await clickButton(page, /^Maximiliana/);
  await captureWithText(page, 'Add photo', 'child-long');
});

test('empty sections', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  for (const [title, text, name] of [
    ['Home', 'Where you live', 'household-empty'],
    ['Contacts', 'Add a hospital', 'contacts-empty'],
    ['Children', 'No children yet', 'children-empty'],
  ]) {
    await getSectionTile(page, title).click();
    await captureWithText(page, text, name);
    await clickButton(page, 'Back');
  }
});

test('Home and Health & Safety editors', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Home');
  await captureWithText(page, 'Where you live', 'household');
  await clickButton(page, 'Back');
  await getSectionTile(page, 'Health & Safety').click();
  await captureWithText(page, 'If there is a fire', 'safety');
});

test('Contacts', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Contacts');
  await captureWithText(page, 'Minh Nguyen', 'contacts');
  await clickButton(page, 'Reorder');
  await captureWithText(page, 'Done', 'contacts-reorder');
  await clickButton(page, 'Add urgent care');
  await captureWithText(page, 'Type', 'facility-new');
});

test('Pets and Activities', async ({ openApp, parent }) => {
  const page = await openDemoSection({ openApp, parent }, 'Activities');
  await captureWithText(page, 'Library story time', 'activities');
  await clickButton(page, 'Back');
  await getSectionTile(page, 'Pets').click();
  await captureWithText(page, 'Beagle', 'pets');
  await clickButton(page, /^Biscuit/);
  await captureWithText(page, 'Daily care', 'pet');
});

test('Sitters', async ({ openApp, parent }) => {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await page.getByRole('tab', { name: 'Sitters' }).click();
  await captureWithText(page, 'Grandma Ruth', 'sitters');
  await clickButton(page, /^Maya/);
  await captureWithText(page, 'Hours and pay', 'sitter');
  await clickButton(page, /^Edit details/);
  await captureWithText(page, 'Hourly rate', 'sitter-editor');
});

test('a first sitter without access to contacts', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await page.getByRole('tab', { name: 'Sitters' }).click();
  await captureWithText(page, 'No sitters yet', 'sitters-empty');
  await page.evaluate(() => (window.backsoonDeniedPermissions = ['contacts']));
  await clickButton(page, 'Add a sitter');
  await clickButton(page, 'Import from contacts');
  await captureWithText(page, 'Open Settings', 'sitter-contacts-denied');
});

test('Profile', async ({ openApp, parent }) => {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Dana/);
  await captureWithText(page, 'Emergency services', 'profile');
  await clickButton(page, /^Home time zone/);
  await fillInputs(page, { 'Search by name or country': 'austral' });
  await captureWithText(page, 'Sydney', 'profile-time-zone');
});
