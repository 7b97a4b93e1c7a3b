import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { seedDemoGuide } from '../../../dev/seed/seedDemoFamily';
import { fillInputs, openSection } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openContacts() {
  const { parent } = await renderApp({ seed: seedDemoGuide });
  await openSection('Contacts');
  return parent;
}

function expectContactOrder(parent, expectedNames) {
  return waitFor(async () => {
    const { items } = await parent.get('/v1/emergency-contacts');
    const names = items.sort((first, second) => first.order - second.order).map(({ name }) => name);
    expect(names).toEqual(expectedNames);
  });
}

test('moving a contact up changes the calling order', async () => {
  const parent = await openContacts();

  await pressControl('Reorder');
  await pressControl('Move Minh Nguyen up');

  await expectContactOrder(parent, ['Minh Nguyen', 'Ruth']);
  expect(screen.getByRole('button', { name: 'Move Minh Nguyen up' })).toBeDisabled();
});

test('a new contact is called last', async () => {
  const parent = await openContacts();

  await pressControl('Add a contact');
  await fillInputs({ Name: 'Ben', Phone: '202.555.0143' });
  await pressControl('Save');

  await expectContactOrder(parent, ['Ruth', 'Minh Nguyen', 'Ben']);
});

test('"Add urgent care" saves a facility of that kind', async () => {
  const parent = await openContacts();

  await pressControl('Add urgent care');
  await fillInputs({ Name: 'QuickCare' });
  await pressControl('Save');

  await waitFor(async () =>
    expect((await parent.get('/v1/medical-facilities')).items).toContainEqual(
      expect.objectContaining({ name: 'QuickCare', kind: 'urgentCare' }),
    ),
  );
});

test('a pet is added with a dated vaccine', async () => {
  const { parent } = await renderApp();
  await openSection('Pets');
  await pressControl('Add a pet');
  await pressControl('Add a vaccine');
  await fillInputs({ Name: 'Biscuit', 'Vaccine name': 'Rabies' });
  await pressControl(/^Date given/);
  // The picker's dialog has the same label as its input.
  await userEvent.paste(screen.getAllByLabelText('Date given').at(-1), '2024-04-02');
  await pressControl('Done');
  await pressControl('Save');

  await waitFor(async () =>
    expect((await parent.get('/v1/pets')).items).toMatchObject([
      { name: 'Biscuit', vaccines: [{ name: 'Rabies', date: '2024-04-02' }] },
    ]),
  );
});
