import { respondWith, respondWithError } from '../../../dev/testing/createTestApi';
import {
  createTestFamily,
  createTestPhone,
  waitUntilIdle,
} from '../../../dev/testing/createTestPhone';
import { resources } from '../../data/resources';

jest.useFakeTimers();

const { children, household, pets } = resources;
let family;
let phone;

beforeEach(async () => {
  family = await createTestFamily();
  phone = await createTestPhone(family);
  phone.isOnline = false;
  phone.network.requests = [];
});

afterEach(() => jest.clearAllTimers());

const editChild = (values) =>
  phone.outbox.updateRecord(children, phone.getGuide().children[0], values);

test('an offline edit shows in the guide after a restart', async () => {
  await editChild({ allergies: 'peanut' });
  await phone.restart();

  expect(phone.getGuide().children[0].allergies).toBe('peanut');
});

test('a confirmed edit shows in the guide after a restart without a fetch', async () => {
  await editChild({ allergies: 'peanut' });
  await phone.synchronize();
  await phone.restart();

  expect(phone.outbox.getState()).toMatchObject({
    guide: { children: [{ allergies: 'peanut', version: 2 }] },
    edits: [],
  });
});

test('edits are sent in the order in which they were saved', async () => {
  const petId = await phone.outbox.createRecord(pets, { name: 'Biscuit' });
  await phone.outbox.updateRecord(household, phone.getGuide().household, { gateCode: '1' });
  await phone.outbox.updateRecord(pets, phone.getGuide().pets[0], { breed: 'Beagle' });
  await phone.outbox.deleteRecord(children, family.child);
  await phone.synchronize();

  expect(phone.network.requests).toEqual([
    'POST /v1/pets',
    'PUT /v1/household',
    `PUT /v1/pets/${petId}`,
    `DELETE /v1/children/${family.child.id}`,
  ]);
});

test('an edit that cannot be stored is rejected and not sent', async () => {
  phone.isOnline = true;
  phone.services.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(editChild({ allergies: 'peanut' })).rejects.toThrow('Free up space');
  await waitUntilIdle();
  expect(phone.network.requests).toEqual([]);
});

test.each(['dropRequest', 'dropResponse', 'serverError'])(
  'after the fault %s, the edit is retried by itself and applied once',
  async (fault) => {
    await editChild({ allergies: 'peanut' });
    phone.network.faults = [fault];
    await phone.synchronize();
    expect(phone.getEdits()).toHaveLength(1);

    await jest.runOnlyPendingTimersAsync();

    expect(phone.getEdits()).toEqual([]);
    expect(await family.fetchChild()).toMatchObject({ allergies: 'peanut', version: 2 });
  },
);

test('an outage is reported once, however many attempts fail', async () => {
  await editChild({ allergies: 'peanut' });
  phone.network.faults = ['serverError', 'serverError'];
  await phone.synchronize();
  await jest.runOnlyPendingTimersAsync();

  expect(phone.network.requests).toHaveLength(2);
  expect(phone.onRetryableError).toHaveBeenCalledTimes(1);
});

test.each([
  [401, 'unauthenticated'],
  [402, 'subscription_required'],
  [429, 'rate_limited'],
])('status %i leaves the edit pending', async (status, code) => {
  family.api.handlers.updateChild = respondWithError(status, code);
  await editChild({ allergies: 'peanut' });
  await phone.synchronize();

  expect(phone.getEdits()).toMatchObject([{ status: 'pending' }]);
});

test('an edit and its reversal both survive a lost response', async () => {
  await editChild({ allergies: 'peanut' });
  phone.network.faults = ['dropResponse'];
  await phone.synchronize();
  await editChild({ allergies: '' });
  await phone.synchronize();

  expect(await family.fetchChild()).toMatchObject({ allergies: '', version: 3 });
});

test('a fetch that the server answered before a write does not undo the write', async () => {
  phone.network.faults = ['delayResponse'];
  const refresh = phone.outbox.refreshGuide();
  await waitUntilIdle();
  await editChild({ allergies: 'peanut' });
  await phone.synchronize();
  const shownAllergies = [];
  phone.outbox.subscribe(() => shownAllergies.push(phone.getGuide().children[0].allergies));

  phone.network.releaseDelayed();
  await refresh;

  expect(shownAllergies).not.toContain('');
  expect(phone.getGuide().children[0].allergies).toBe('peanut');
});

test('a late response to a write does not undo a newer fetch', async () => {
  await editChild({ allergies: 'peanut' });
  phone.network.faults = ['delayResponse'];
  await phone.synchronize();
  const child = await family.fetchChild();
  await family.parent.put(`/v1/children/${child.id}`, { ...child, conditions: 'asthma' });
  await phone.outbox.refreshGuide();

  phone.network.releaseDelayed();
  await waitUntilIdle();

  expect(phone.getGuide().children[0].conditions).toBe('asthma');
});

test('an edit to one record leaves the identity of the others', async () => {
  const guide = phone.getGuide();
  await editChild({ allergies: 'peanut' });

  expect(phone.getGuide().household).toBe(guide.household);
  expect(phone.getGuide().emergencyContacts).toBe(guide.emergencyContacts);
});

describe('photos', () => {
  const setPhoto = (uri) => phone.outbox.setPhoto(children, family.child, uri);

  beforeEach(() => {
    family.api.handlers.uploadChildPhoto = respondWith({ ...family.child, photoUrl: '/photo/1' });
  });

  test('an uploaded photo gets its URL, and its file is removed', async () => {
    await setPhoto('file:///picked.jpg');
    await phone.synchronize();

    expect(phone.getEdits()).toEqual([]);
    expect(phone.getGuide().children[0].photoUrl).toBe('/photo/1');
    expect(phone.photoFiles.uris.size).toBe(0);
  });

  test('a newer photo replaces a queued one', async () => {
    await setPhoto('file:///first.jpg');
    await setPhoto('file:///second.jpg');

    expect([...phone.photoFiles.uris.values()]).toEqual(['file:///second.jpg']);
    expect(phone.getEdits()).toHaveLength(1);
  });

  test('a failing upload does not delay a later allergy', async () => {
    family.api.handlers.uploadChildPhoto = respondWithError(503, 'unavailable');
    await setPhoto('file:///picked.jpg');
    await editChild({ allergies: 'peanut' });
    await phone.synchronize();

    expect((await family.fetchChild()).allergies).toBe('peanut');
    expect(phone.getEdits()).toMatchObject([{ type: 'setPhoto', status: 'pending' }]);
  });

  test('a photo whose file is gone is refused', async () => {
    await setPhoto('file:///picked.jpg');
    phone.photoFiles.getUploadPart = () => Promise.reject(new Error('Choose it again.'));
    await phone.synchronize();

    expect(phone.getEdits()).toMatchObject([
      { status: 'refused', error: { message: 'Choose it again.' } },
    ]);
  });
});
