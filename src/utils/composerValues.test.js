import {
  applyChanges,
  getDefaultValues,
  getLinkValues,
  getRepeatedValues,
  restoreDraftValues,
  toLinkInput,
  toLinkUpdate,
} from './composerValues';

const createdAt = '2027-10-01T00:00:00Z';
const now = new Date('2027-10-03T18:00:00Z');
const guide = {
  children: [{ id: 'leo', createdAt }, { id: 'unsynced' }],
  pets: [{ id: 'biscuit', createdAt }],
  sitters: [{ id: 'maya', createdAt }],
};
const link = {
  childIds: ['leo'],
  petIds: [],
  sections: ['household'],
  durationHours: 4,
  expiresAt: '2027-10-03T20:00:00.000Z',
  hasPin: true,
  sitterId: 'maya',
  parentLocation: 'Cinema',
  venuePhone: '',
  expectedReturn: '2027-10-03T19:00:00Z',
  note: '',
  careAddress: '',
  careEpiPenLocation: '',
};
const suggestPin = ({ isPermanent }) => (isPermanent ? '654321' : '4321');

function applyInOrder(...changeList) {
  return changeList.reduce(
    (values, changes) => applyChanges(values, changes, { now, suggestPin }),
    getDefaultValues(guide),
  );
}

describe('suggestions', () => {
  const home = { sections: ['household'] };

  test('Home starts unselected, without a PIN', () => {
    const values = getDefaultValues(guide);
    expect(values.sections).not.toContain('household');
    expect(values.hasPin).toBe(false);
  });

  test('selecting Home switches a suggested PIN on', () => {
    expect(applyInOrder(home)).toMatchObject({ hasPin: true, pin: '4321' });
  });

  test('a PIN that was switched off stays off when another section is selected', () => {
    const values = applyInOrder(home, { hasPin: false }, { sections: ['household', 'safety'] });
    expect(values.hasPin).toBe(false);
  });

  test('a permanent link lengthens the suggested PIN', () => {
    expect(applyInOrder(home, { durationHours: null }).pin).toBe('654321');
  });

  test("a permanent link keeps the parent's own PIN", () => {
    expect(applyInOrder(home, { pin: '0042' }, { durationHours: null }).pin).toBe('0042');
  });

  test('a return time selects a duration that outlasts it', () => {
    expect(applyInOrder({ expectedReturn: '2027-10-04T01:00:00Z' }).durationHours).toBe(12);
  });

  test('a return time never makes a link permanent', () => {
    expect(applyInOrder({ expectedReturn: '2027-10-06T18:00:00Z' }).durationHours).toBe(24);
  });

  test('a return time never makes a permanent link temporary', () => {
    const values = applyInOrder(
      { durationHours: null },
      { expectedReturn: '2027-10-03T20:00:00Z' },
    );
    expect(values.durationHours).toBeNull();
  });
});

describe('same as last time', () => {
  test('copies the choices with a new PIN and without the outing', () => {
    expect(applyInOrder(getRepeatedValues(link, guide))).toMatchObject({
      childIds: ['leo'],
      petIds: [],
      sitterId: 'maya',
      durationHours: 4,
      pin: '4321',
      parentLocation: '',
      expectedReturn: null,
    });
  });

  test('keeps the PIN off when the last link shared Home without one', () => {
    expect(applyInOrder(getRepeatedValues({ ...link, hasPin: false }, guide)).hasPin).toBe(false);
  });

  test('drops a deleted sitter', () => {
    expect(getRepeatedValues({ ...link, sitterId: 'deleted' }, guide).sitterId).toBeNull();
  });
});

test('a restored draft loses a return time that has passed', () => {
  const draft = { ...getDefaultValues(guide), expectedReturn: '2027-10-02T22:00:00Z' };
  expect(restoreDraftValues(draft, guide, now).expectedReturn).toBeNull();
});

describe('toLinkInput', () => {
  test('leaves out a child that the server does not have yet', () => {
    expect(toLinkInput(getDefaultValues(guide), guide).childIds).toEqual(['leo']);
  });

  test('leaves out the values of switches that are off', () => {
    const values = { ...getDefaultValues(guide), pin: '4321', careAddress: '9 Elm Road' };
    expect(toLinkInput(values, guide)).toMatchObject({ pin: '', careAddress: '' });
  });
});

test.each([
  ['nothing', {}, {}],
  ['the pets', { petIds: ['biscuit'] }, { petIds: ['biscuit'] }],
  ['the PIN', { pin: '0042' }, { pin: '0042' }],
  ['the PIN to none', { hasPin: false }, { pin: '' }],
  ['the expiry', { extensionHours: 4 }, { expiresAt: '2027-10-04T00:00:00.000Z' }],
])('an edit that changes %s sends only that', (description, changes, expected) => {
  expect(toLinkUpdate({ ...getLinkValues(link, guide), ...changes }, link, guide)).toEqual(
    expected,
  );
});

describe('an edit to a link with a child that another phone has just added', () => {
  const newerLink = { ...link, childIds: ['leo', 'mia'] };
  const newerGuide = { ...guide, children: [...guide.children, { id: 'mia', createdAt }] };

  test.each([
    ['has not reached this phone', guide],
    ['arrives while the form is open', newerGuide],
  ])('keeps a child that %s', (description, guideAtSave) => {
    const values = { ...getLinkValues(newerLink, guide), note: 'Pizza' };

    expect(toLinkUpdate(values, newerLink, guideAtSave)).toEqual({ note: 'Pizza' });
  });
});
