import { resources } from './resources';
import { sections, summarizeSection } from './sections';

const EMPTY_GUIDE = {
  profile: {},
  household: {},
  safetyInfo: {},
  children: [],
  pets: [],
  emergencyContacts: [],
  medicalFacilities: [],
  activities: [],
  sitters: [],
};

function getSummary(sectionKey, guide) {
  const section = sections.find(({ key }) => key === sectionKey);
  return summarizeSection(section, { ...EMPTY_GUIDE, ...guide });
}

function createCompleteRecord(resource, overrides) {
  const entries = Object.keys(resource.trackedFields).map((name) => [name, 'None']);
  return { ...Object.fromEntries(entries), ...overrides };
}

test.each([
  ['home', 'Add your address'],
  ['contacts', 'Add a contact'],
  ['children', 'Add a child'],
  ['pets', 'Add a pet'],
  ['activities', 'Add an activity'],
  ['safety', 'Add a meeting place'],
])('an empty %s section is at 0%% and says "%s"', (sectionKey, hint) => {
  expect(getSummary(sectionKey, {})).toEqual({ percent: 0, hint });
});

test.each([
  ['home', 9],
  ['contacts', 7],
  ['children', 15],
  ['pets', 9],
  ['activities', 1],
  ['safety', 7],
])('the %s section tracks %i fields', (sectionKey, expectedCount) => {
  const guide = { ...EMPTY_GUIDE, children: [{ name: 'Leo' }], pets: [{ name: 'Biscuit' }] };
  const section = sections.find(({ key }) => key === sectionKey);
  expect(section.getChecklist(guide)).toHaveLength(expectedCount);
});

test('the address and the WiFi password are 22% of Home', () => {
  const household = { address: '418 Alder Street', wifiPassword: 'maple' };
  expect(getSummary('home', { household })).toEqual({ percent: 22, hint: 'Add cross streets' });
});

test('whitespace does not fill a field', () => {
  expect(getSummary('home', { household: { address: ' \n' } }).percent).toBe(0);
});

test('"None" in every field completes a section', () => {
  const safetyInfo = createCompleteRecord(resources.safetyInfo);
  expect(getSummary('safety', { safetyInfo })).toEqual({ percent: 100, hint: 'All set' });
});

test('children are averaged and rounded down once', () => {
  // 1/15 and 2/15 average to exactly 10%. Rounding each first would give 9%.
  const children = [{ name: 'Leo' }, { name: 'Ava', allergies: 'Milk' }];
  expect(getSummary('children', { children }).percent).toBe(10);
});

test('a later child’s missing allergies come before an earlier child’s routine', () => {
  const children = [
    createCompleteRecord(resources.children, { name: 'Leo', mealTimes: '' }),
    createCompleteRecord(resources.children, { name: 'Ava', allergies: '' }),
  ];
  expect(getSummary('children', { children }).hint).toBe('Add Ava’s allergies');
});

test.each([
  ['the no-allergies flag', { allergies: '', hasNoKnownAllergies: true }],
  ['a listed medicine', { medications: '', medicines: [{ name: 'Ibuprofen' }] }],
])('%s fills its text field', (description, overrides) => {
  const children = [createCompleteRecord(resources.children, { name: 'Leo', ...overrides })];
  expect(getSummary('children', { children })).toEqual({ percent: 100, hint: 'Leo' });
});

test.each([
  ['Peanuts', 'Add Leo’s EpiPen location'],
  ['', 'Add Leo’s medicines'],
])('with allergies "%s" the hint is "%s"', (allergies, expectedHint) => {
  const children = [{ name: 'Leo', allergies, hasNoKnownAllergies: !allergies }];
  expect(getSummary('children', { children }).hint).toBe(expectedHint);
});

test('a pet needs at least one vaccine', () => {
  const pets = [createCompleteRecord(resources.pets, { name: 'Biscuit', vaccines: [] })];
  expect(getSummary('pets', { pets })).toEqual({ percent: 88, hint: 'Add Biscuit’s vaccines' });
});

test('a contact and a complete hospital are 57% of Contacts, however many hospitals exist', () => {
  const guide = {
    emergencyContacts: [{ name: 'Ruth' }],
    medicalFacilities: [
      { kind: 'hospital', name: 'County' },
      createCompleteRecord(resources.medicalFacilities, { kind: 'hospital' }),
    ],
  };
  expect(getSummary('contacts', guide)).toEqual({ percent: 57, hint: 'Add urgent care' });
});
