import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { fillInputs, openSection } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openHousehold(options) {
  const app = await renderApp({
    seed: (parent) => parent.put('/v1/household', { address: '418 Alder St', alarmCode: '7351' }),
    ...options,
  });
  await openSection('Home');
  return app;
}

function expectHousehold(parent, expected) {
  return waitFor(async () => expect(await parent.get('/v1/household')).toMatchObject(expected));
}

test('a cleared field is cleared on the server', async () => {
  const { parent } = await openHousehold();
  await fillInputs({ 'Alarm code': '' });
  await pressControl('Save');

  await expectHousehold(parent, { address: '418 Alder St', alarmCode: '' });
});

test('a group’s count follows the typing', async () => {
  await openHousehold();
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();

  await fillInputs({ 'Cross streets': 'Oak and 5th' });

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('over-limit text is refused and kept whole', async () => {
  const text = 'a'.repeat(201);
  await openHousehold();
  await fillInputs({ 'WiFi name': text });
  await pressControl('Save');

  expect(await screen.findByText('Use at most 200 characters. This has 201.')).toBeOnTheScreen();
  expect(screen.getByLabelText('WiFi name')).toHaveDisplayValue(text);
});

test('saving keeps a field that another device changed while the form was open', async () => {
  const { parent } = await openHousehold();
  await fillInputs({ 'Gate code': '1942' });
  await parent.put('/v1/household', { address: '418 Alder St', alarmCode: '2580' });
  await pressControl('Save');

  await expectHousehold(parent, { gateCode: '1942', alarmCode: '2580' });
});

test('an open form lists a field that another device has changed', async () => {
  const { parent, services } = await openHousehold();
  await screen.findByLabelText('Alarm code');
  await parent.put('/v1/household', { address: '418 Alder St', alarmCode: '2580' });

  act(() => services.network.setIsOnline(false));
  act(() => services.network.setIsOnline(true));

  expect(await screen.findByText('Alarm code: 2580')).toBeOnTheScreen();
});

test('a server refusal shows beside its field', async () => {
  const fields = { gateCode: 'That code is not allowed.' };
  const refusal = respondWith({ code: 'invalid_request', message: 'Check it.', fields }, 400);
  const { api } = await openHousehold();
  api.handlers.updateHousehold = refusal;
  await fillInputs({ 'Gate code': '1942' });
  await pressControl('Save');
  await waitFor(() => expect(refusal).toHaveBeenCalled());

  await openSection('Home');

  expect(await screen.findByText(fields.gateCode)).toBeOnTheScreen();
  expect(screen.getByLabelText('Gate code')).toHaveDisplayValue('1942');
});

describe('a draft', () => {
  async function reopenWithDraft() {
    await openHousehold();
    await fillInputs({ Address: '9 Birch Road' });
    await pressControl('Back');
    await waitFor(() => expect(screen.queryByLabelText('Address')).toBeNull());
    await openSection('Home');
    await screen.findByLabelText('Address');
  }

  async function reopenEditor() {
    await openSection('Home');
    await screen.findByLabelText('Address');
  }

  test('is restored after leaving the form', async () => {
    await reopenWithDraft();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('9 Birch Road');
    expect(screen.getByText(/We kept your changes/)).toBeOnTheScreen();
  });

  test('is announced as not saved on leaving the form', async () => {
    await openHousehold();
    await fillInputs({ Address: '9 Birch Road' });

    await pressControl('Back');

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    await reopenWithDraft();

    await pressControl('Discard');
    await pressControl('Discard changes');
    expect(await screen.findByDisplayValue('418 Alder St')).toBeOnTheScreen();

    await pressControl('Back');
    await reopenEditor();
    expect(screen.queryByText(/We kept your changes/)).toBeNull();
  });

  test('is gone after saving', async () => {
    await reopenWithDraft();

    await pressControl('Save');
    await reopenEditor();

    expect(screen.queryByText(/We kept your changes/)).toBeNull();
  });
});

test('cancelling a deletion keeps the record', async () => {
  const { parent } = await renderApp({
    seed: (client) => client.post('/v1/activities', { title: 'Library' }),
  });
  await openSection('Activities');
  await pressControl(/^Library/);
  await pressControl('Delete activity');
  expect(await screen.findByText('Delete Library?')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.getByDisplayValue('Library')).toBeOnTheScreen();
  expect((await parent.get('/v1/activities')).items).toHaveLength(1);
});

test('saving does not announce a draft', async () => {
  await openHousehold();
  await fillInputs({ Address: ' 9 Birch Road ' });

  await pressControl('Save');

  await waitFor(() => expect(screen.queryAllByLabelText('Address').length).toBe(0));
  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

test('a repeated tap on Save adds one record', async () => {
  const { parent } = await renderApp();
  await openSection('Activities');
  await pressControl('Add an activity');
  await fillInputs({ 'Activity or outing': 'Library' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByRole('button', { name: /^Library/ })).toBeOnTheScreen();
  await waitFor(async () => expect((await parent.get('/v1/activities')).items).toHaveLength(1));
});

test('the profile’s time zone is found by a city’s name', async () => {
  const { parent } = await renderApp({
    seed: (client) =>
      client.put('/v1/profile', {
        name: 'Dana',
        timeZone: 'America/New_York',
        currency: 'USD',
        emergencyNumber: '911',
      }),
  });
  await pressControl('Settings', 'tab');
  await pressControl(/^Dana/);
  await pressControl(/^Home time zone/);
  await fillInputs({ 'Search by name or country': 'houston' });
  await pressControl(/^Chicago/, 'radio');
  await pressControl('Save');

  await waitFor(async () =>
    expect((await parent.get('/v1/profile')).timeZone).toBe('America/Chicago'),
  );
});
