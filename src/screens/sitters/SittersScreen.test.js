import { screen, waitFor } from '@testing-library/react-native';

import { fillInputs } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const MAYA = { name: 'Maya', phone: '+1 (202) 555-0155', hourlyRate: 18.5 };

const seedMaya = (parent) => parent.post('/v1/sitters', MAYA);

async function openSitters(options) {
  const app = await renderApp(options);
  await pressControl('Sitters', 'tab');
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

  await pressControl(buttonName);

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
  await pressControl('Add a sitter');

  await pressControl('Import from contacts');
  await screen.findByDisplayValue(MAYA.phone);
  await fillInputs({ 'Hourly rate': '$18.50' });
  await pressControl('Save');

  await expectSitters(parent, [MAYA]);
});

test('denied contacts access falls back to typing', async () => {
  const pickContact = async () => ({ status: 'denied' });
  const { parent } = await openSitters({ services: { pickContact } });
  await pressControl('Add a sitter');

  await pressControl('Import from contacts');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  await fillInputs({ Name: 'Maya' });
  await pressControl('Save');

  await expectSitters(parent, [{ name: 'Maya' }]);
});

test('a sitter’s page shows an edit after saving', async () => {
  await openSitters({ seed: seedMaya });
  await pressControl(/^Maya/);
  await pressControl(/^Edit details/);

  await fillInputs({ 'Hourly rate': '20' });
  await pressControl('Save');

  expect(await screen.findByText('$20.00 an hour')).toBeOnTheScreen();
});

test('deleting a sitter returns to the list', async () => {
  await openSitters({ seed: seedMaya });
  await pressControl(/^Maya/);
  await pressControl(/^Edit details/);

  await pressControl('Delete sitter');
  await pressControl('Delete');

  expect(await screen.findByText('No sitters yet')).toBeOnTheScreen();
});
