import { describeValues, resources } from './resources';

const MEDICINE_ID = '71f4a6d2-9e38-4b5c-8d07-3a2c5f8b6e11';

/** Validates a form that holds `formValues` and is otherwise empty. */
function parseForm(resource, formValues) {
  return resource.formSchema.safeParse({ ...resource.toFormValues({}), ...formValues });
}

function getErrors(result) {
  return Object.fromEntries(
    result.error.issues.map(({ path, message }) => [path.join('.'), message]),
  );
}

test.each(Object.values(resources))('the $key form has every field of the contract', (resource) => {
  const fieldNames = [...resource.fields.map(({ name }) => name), ...resource.mergeGroups.flat()];
  const { id, version, ...contractFields } = resource.bodySchema.shape;
  expect(new Set(fieldNames)).toEqual(new Set(Object.keys(contractFields)));
});

describe('text', () => {
  test('a blank name is refused', () => {
    expect(getErrors(parseForm(resources.children, { name: '  ' }))).toEqual({
      name: 'Enter your child’s name.',
    });
  });

  test('over-limit text is refused with the limit and the length', () => {
    expect(getErrors(parseForm(resources.household, { houseRules: 'a'.repeat(5001) }))).toEqual({
      houseRules: 'Use at most 5,000 characters. This has 5,001.',
    });
  });
});

describe('phone', () => {
  test('an optional phone may be "None"', () => {
    expect(parseForm(resources.pets, { name: 'Biscuit', vetPhone: 'None' }).success).toBe(true);
  });

  test.each(['', 'None'])('an emergency contact’s phone may not be "%s"', (phone) => {
    const result = parseForm(resources.emergencyContacts, { name: 'Ruth', phone, order: 0 });
    expect(getErrors(result)).toEqual({ phone: expect.any(String) });
  });
});

describe('a child', () => {
  test.each([
    ['None', '', true],
    [' none ', '', true],
    ['Peanuts', 'Peanuts', false],
    ['', '', false],
  ])(
    'allergies "%s" are saved as "%s" with the flag %s',
    (text, allergies, hasNoKnownAllergies) => {
      const { data } = parseForm(resources.children, { name: 'Leo', allergies: text });
      expect(data).toMatchObject({ allergies, hasNoKnownAllergies });
    },
  );

  test('allergy text wins over a stale no-allergies flag', () => {
    const record = { allergies: 'Peanuts', hasNoKnownAllergies: true };
    expect(resources.children.toFormValues(record).allergies).toBe('Peanuts');
  });

  test('an implausible weight is questioned along with the other errors', () => {
    const result = parseForm(resources.children, { weight: '3400', weightUnit: 'kg' });
    expect(getErrors(result)).toEqual({
      name: expect.any(String),
      weight: 'Is 3400 kg right? Check the number and the unit.',
    });
  });

  test('no unit is saved without a weight', () => {
    const { data } = parseForm(resources.children, { name: 'Leo', weightUnit: 'lb' });
    expect(data).toMatchObject({ weight: null, weightUnit: null });
  });

  test('a medicine’s error is reported at its own path', () => {
    const { medicines } = resources.children.toFormValues({
      medicines: [{ id: MEDICINE_ID, name: 'A', maximumDosesPerDay: 2.5 }],
    });
    expect(getErrors(parseForm(resources.children, { name: 'Leo', medicines }))).toEqual({
      'medicines.0.maximumDosesPerDay': 'Enter a whole number.',
    });
  });

  test('listing a medicine clears "None" from the medication notes', () => {
    const { medicines } = resources.children.toFormValues({
      medicines: [{ id: MEDICINE_ID, name: 'Ibuprofen' }],
    });
    const { data } = parseForm(resources.children, { name: 'Leo', medications: 'None', medicines });
    expect(data.medications).toBe('');
  });

  test('a medicine is described with its location', () => {
    const medicines = [{ name: 'EpiPen', dose: 'One pen', location: 'Red pouch' }];

    expect(describeValues(resources.children, { medicines })).toEqual([
      { label: 'Medicines', text: 'EpiPen · One pen · Red pouch' },
    ]);
  });

  test('a merge group is described as one field', () => {
    const values = { allergies: '', hasNoKnownAllergies: true, weight: 38, weightUnit: 'lb' };
    expect(describeValues(resources.children, values)).toEqual([
      { label: 'Allergies', text: 'No known allergies' },
      { label: 'Weight', text: '38 lb' },
    ]);
  });
});
