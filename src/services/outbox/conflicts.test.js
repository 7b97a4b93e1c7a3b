import { createTestFamily, createTestPhone } from '../../../dev/testing/createTestPhone';
import { resources } from '../../data/resources';

const { children, pets } = resources;
const INVALID_PHONE = '555-01';
let family;
let phone;

beforeEach(async () => {
  family = await createTestFamily();
  phone = await createTestPhone(family);
  phone.isOnline = false;
});

const editChild = (values) =>
  phone.outbox.updateRecord(children, phone.getGuide().children[0], values);

async function editOnOtherPhone(values) {
  const child = await family.fetchChild();
  await family.parent.put(`/v1/children/${child.id}`, { ...child, ...values });
}

test('edits to different fields both survive', async () => {
  await editChild({ bedtimeRoutine: 'Two books' });
  await editOnOtherPhone({ allergies: 'peanut' });
  await phone.synchronize();

  expect(await family.fetchChild()).toMatchObject({
    bedtimeRoutine: 'Two books',
    allergies: 'peanut',
  });
});

test('a weight conflicts with a change of its unit', async () => {
  await editOnOtherPhone({ weight: 12, weightUnit: 'kg' });
  await phone.outbox.refreshGuide();
  await editChild({ weight: 13 });
  await editOnOtherPhone({ weightUnit: 'lb' });
  await phone.synchronize();

  expect(phone.getEdits()).toMatchObject([
    { values: { weight: 13, weightUnit: 'kg' }, theirValues: { weight: 12, weightUnit: 'lb' } },
  ]);
});

describe('"None" on this phone against an allergy on the other', () => {
  beforeEach(async () => {
    await editChild({ hasNoKnownAllergies: true, bedtimeRoutine: 'Two books' });
    await editOnOtherPhone({ allergies: 'peanut' });
    await phone.synchronize();
  });

  async function resolveConflict(decision) {
    await phone.outbox[decision](phone.getEdits()[0].id);
    await phone.synchronize();
  }

  test('is a conflict with both values, also after a restart', async () => {
    await phone.restart();

    expect(phone.getEdits()).toMatchObject([
      {
        status: 'conflict',
        values: { allergies: '', hasNoKnownAllergies: true },
        theirValues: { allergies: 'peanut', hasNoKnownAllergies: false },
      },
    ]);
  });

  test('sends the other fields and leaves the allergy', async () => {
    expect(await family.fetchChild()).toMatchObject({
      bedtimeRoutine: 'Two books',
      allergies: 'peanut',
      hasNoKnownAllergies: false,
    });
  });

  test('keeping theirs shows the allergy', async () => {
    await resolveConflict('keepTheirs');

    expect(phone.outbox.getState()).toMatchObject({
      guide: { children: [{ allergies: 'peanut', hasNoKnownAllergies: false }] },
      edits: [],
    });
  });

  test('keeping mine replaces the allergy', async () => {
    await resolveConflict('keepMine');

    expect(await family.fetchChild()).toMatchObject({ allergies: '', hasNoKnownAllergies: true });
  });

  test('keeping mine asks again about an allergy that the parent has not seen', async () => {
    await editOnOtherPhone({ allergies: 'peanut, egg' });
    await resolveConflict('keepMine');

    expect(phone.getEdits()).toMatchObject([{ theirValues: { allergies: 'peanut, egg' } }]);
  });

  test('editing the field again leaves one conflict, with the latest value', async () => {
    await editChild({ allergies: 'egg', hasNoKnownAllergies: false });
    await phone.synchronize();

    expect(phone.getEdits()).toMatchObject([{ status: 'conflict', values: { allergies: 'egg' } }]);
  });
});

test('an edit to a deleted record is kept as a refusal, and does not recreate it', async () => {
  await editChild({ allergies: 'peanut' });
  await family.parent.delete(`/v1/children/${family.child.id}`);
  await phone.synchronize();

  expect(await family.parent.get('/v1/children')).toEqual({ items: [] });
  expect(phone.outbox.getState()).toMatchObject({
    guide: { children: [] },
    edits: [
      { isRecordDeleted: true, recordLabel: { name: 'Leo' }, values: { allergies: 'peanut' } },
    ],
  });
});

describe('a refusal', () => {
  const createRefusingHandler = (fieldName) => (request) => {
    const fields = { [fieldName]: 'Too short.' };
    return request.body[fieldName] === INVALID_PHONE
      ? { status: 400, body: { code: 'invalid_request', message: 'Check the phone.', fields } }
      : undefined;
  };

  beforeEach(async () => {
    family.api.handlers.updateChild = createRefusingHandler('pediatricianPhone');
    family.api.handlers.createPet = createRefusingHandler('vetPhone');
    await editChild({ pediatricianPhone: INVALID_PHONE, conditions: 'asthma' });
    await phone.synchronize();
  });

  test('keeps the values in the guide, with the message for each field', () => {
    expect(phone.outbox.getState()).toMatchObject({
      guide: { children: [{ pediatricianPhone: INVALID_PHONE }] },
      edits: [{ status: 'refused', error: { fields: { pediatricianPhone: 'Too short.' } } }],
    });
  });

  test('does not delay an edit to another field of the record', async () => {
    await editChild({ allergies: 'peanut' });
    await phone.synchronize();

    expect((await family.fetchChild()).allergies).toBe('peanut');
  });

  test('is sent whole once its field is corrected', async () => {
    await editChild({ pediatricianPhone: '202-555-0143' });
    await phone.synchronize();

    expect(phone.getEdits()).toEqual([]);
    expect(await family.fetchChild()).toMatchObject({
      pediatricianPhone: '202-555-0143',
      conditions: 'asthma',
    });
  });

  test('is sent again when the form is saved unchanged', async () => {
    delete family.api.handlers.updateChild;
    await editChild({});
    await phone.synchronize();

    expect((await family.fetchChild()).conditions).toBe('asthma');
  });

  test('ends with the deletion of its record', async () => {
    await phone.outbox.deleteRecord(children, family.child);
    await phone.synchronize();

    expect(phone.getEdits()).toEqual([]);
  });

  test('of a new record is corrected by an edit that was queued behind it', async () => {
    phone.isOnline = false;
    await phone.outbox.createRecord(pets, { name: 'Biscuit', vetPhone: INVALID_PHONE });
    await phone.outbox.updateRecord(pets, phone.getGuide().pets[0], { breed: 'Beagle' });
    await phone.outbox.updateRecord(pets, phone.getGuide().pets[0], { vetPhone: '' });
    await phone.synchronize();

    expect((await family.parent.get('/v1/pets')).items).toMatchObject([
      { name: 'Biscuit', breed: 'Beagle', vetPhone: '' },
    ]);
  });
});
