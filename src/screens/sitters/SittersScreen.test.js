import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillInputs, pressButton } from '../../../dev/testing/guideActions';
import { renderApp } from '../../../dev/testing/renderApp';

const MAYA = { name: 'Maya', phone: '+1 (202) 555-0155', hourlyRate: 18.5 };

const seedMaya = (parent) => parent.post('/v1/sitters', MAYA);

async function openSitters(options) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Sitters' }));
  return app;
}

function expectSitters(parent, expected) {
  return waitFor(async () =>
    expect((await parent.get('/v1/sitters')).items).toMatchObject(expected),
  );
}

test.each([
  ['Call Maya', 'tel:+12025550155'],
  ['Text Maya', 'sms:+12025550155'],
])('"%s" opens %s', async (buttonName, expectedUrl) => {
  const { services } = await openSitters({ seed: seedMaya });

  await pressButton(buttonName);

  expect(services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a sitter without a phone has no Call button', async () => {
  await openSitters({ seed: (parent) => parent.post('/v1/sitters', { name: 'Maya' }) });

  await screen.findByRole('button', { name: /^Maya/ });

  expect(screen.queryByRole('button', { name: 'Call Maya' })).toBeNull();
});

test('a sitter is imported from the device’s contacts', async () => {
  const pickContact = async () => ({ status: 'picked', name: MAYA.name, phone: MAYA.phone });
  const { parent } = await openSitters({ services: { pickContact } });
  await pressButton('Add a sitter');

  await pressButton('Import from contacts');
  await screen.findByDisplayValue(MAYA.phone);
  await fillInputs({ 'Hourly rate': '$18.50' });
  await pressButton('Save');

  await expectSitters(parent, [MAYA]);
});

test('denied contacts access falls back to typing', async () => {
  const pickContact = async () => ({ status: 'denied' });
  const { parent } = await openSitters({ services: { pickContact } });
  await pressButton('Add a sitter');

  await pressButton('Import from contacts');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await fillInputs({ Name: 'Maya' });
  await pressButton('Save');

  await expectSitters(parent, [{ name: 'Maya' }]);
});

test('a sitter’s page shows an edit after saving', async () => {
  await openSitters({ seed: seedMaya });
  await pressButton(/^Maya/);
  await pressButton(/^Edit details/);

  await fillInputs({ 'Hourly rate': '20' });
  await pressButton('Save');

  expect(await screen.findByText('$20.00 an hour')).toBeOnTheScreen();
});

test('deleting a sitter returns to the list', async () => {
  await openSitters({ seed: seedMaya });
  await pressButton(/^Maya/);
  await pressButton(/^Edit details/);

  await pressButton('Delete sitter');
  await pressButton('Delete');

  expect(await screen.findByText('No sitters yet')).toBeOnTheScreen();
});
