import { screen, waitFor } from '@testing-library/react-native';

import { seedDemoGuide } from '../../../dev/seed/seedDemoFamily';
import { fillInputs, openSection } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function startNewChild(options) {
  const app = await renderApp(options);
  await openSection('Children');
  await pressControl('Add a child');
  await fillInputs({ Name: 'Mia' });
  return app;
}

async function saveAndExpectChild(parent, expected) {
  await pressControl('Save');
  await waitFor(async () =>
    expect((await parent.get('/v1/children')).items).toContainEqual(
      expect.objectContaining(expected),
    ),
  );
}

test('"None" on allergies sets the flag and leaves the text blank', async () => {
  const { parent } = await startNewChild();

  await pressControl('None for Allergies', 'checkbox');

  await saveAndExpectChild(parent, { allergies: '', hasNoKnownAllergies: true });
});

test('a weight is saved with the region’s unit by default', async () => {
  const { parent } = await startNewChild();

  await fillInputs({ Weight: '38' });

  await saveAndExpectChild(parent, { weight: 38, weightUnit: 'lb' });
});

test('a weight with a decimal comma is saved with the chosen unit', async () => {
  const { parent } = await startNewChild();

  await fillInputs({ Weight: '12,5' });
  await pressControl('Kilograms', 'radio');

  await saveAndExpectChild(parent, { weight: 12.5, weightUnit: 'kg' });
});

test('copying from a sibling fills empty routines and never medical facts', async () => {
  const { parent } = await startNewChild({ seed: seedDemoGuide });
  await fillInputs({ 'Meal times': 'Bottle only' });

  await pressControl('Copy from Leo');

  await saveAndExpectChild(parent, {
    name: 'Mia',
    pediatricianName: 'Dr. Patel',
    screenTimeRules: 'One episode, before bath.',
    mealTimes: 'Bottle only',
    allergies: '',
    conditions: '',
    medicines: [],
  });
});

test('a medicine is saved with its limits', async () => {
  const { parent } = await startNewChild();

  await pressControl('Add a medicine');
  await fillInputs({ 'Medicine name': 'Ibuprofen', 'Hours between doses, at least': '6' });
  await pressControl('Done with this medicine');

  expect(await screen.findByText('at least 6 hours apart')).toBeOnTheScreen();
  await saveAndExpectChild(parent, {
    medicines: [expect.objectContaining({ name: 'Ibuprofen', minimumIntervalHours: 6 })],
  });
});

test('a medicine without a name blocks the save', async () => {
  await startNewChild();
  await pressControl('Add a medicine');

  await pressControl('Save');

  expect(await screen.findByText('Enter the medicine’s name.')).toBeOnTheScreen();
});

test('removing a medicine keeps the others', async () => {
  const { parent, seedResult } = await renderApp({ seed: seedDemoGuide });
  await openSection('Children');
  await pressControl(/^Leo/);
  await pressControl(/^Children's ibuprofen, 5 mL/);

  await pressControl('Remove medicine');
  await pressControl('Remove');

  const { id, name } = seedResult.children[0].medicines[1];
  await saveAndExpectChild(parent, { medicines: [expect.objectContaining({ id, name })] });
});

test('denied photo access leaves the photo blank and offers Settings', async () => {
  const { services } = await startNewChild({
    services: { pickPhoto: async () => ({ status: 'denied' }) },
  });

  await pressControl('Add photo');
  await pressControl('Open Settings');

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  expect(services.openSettings).toHaveBeenCalled();
});

test('an unreadable photo shows why', async () => {
  const message = 'That photo can’t be read.';
  await startNewChild({ services: { pickPhoto: () => Promise.reject(new Error(message)) } });

  await pressControl('Add photo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a photo picked before a restart is saved with the new child', async () => {
  const pickPhoto = async () => ({ status: 'picked', uri: 'file:///picked.jpg' });
  const handlers = { uploadChildPhoto: jest.fn() };
  const { parent, restartApp } = await startNewChild({ handlers, services: { pickPhoto } });
  await pressControl('Add photo');
  await screen.findByRole('button', { name: 'Edit photo' });

  restartApp();
  await openSection('Children');
  await pressControl('Add a child');

  expect(await screen.findByRole('button', { name: 'Edit photo' })).toBeOnTheScreen();
  await saveAndExpectChild(parent, { name: 'Mia' });
  await waitFor(() => expect(handlers.uploadChildPhoto).toHaveBeenCalledTimes(1));
});
