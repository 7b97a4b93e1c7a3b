import { isEditShared, listEmergencyGaps } from './composerWarnings';

const emptyGuide = {
  household: { address: ' ' },
  profile: { phone: 'None' },
  emergencyContacts: [],
};

const listMessages = (guide, isCareElsewhere) =>
  listEmergencyGaps(guide, { isCareElsewhere }).map((gap) => gap.message);

test('an empty guide lacks the address, the phone and a backup contact', () => {
  expect(listMessages(emptyGuide, false)).toEqual([
    'Your address is missing',
    'Your phone number is missing',
    'A backup contact is missing',
  ]);
});

test('care elsewhere does not need the home address', () => {
  expect(listMessages(emptyGuide, true)).not.toContain('Your address is missing');
});

test.each([
  [{ resourceKey: 'children', recordId: 'leo' }, true],
  [{ resourceKey: 'children', recordId: 'ava' }, false],
  [{ resourceKey: 'pets', recordId: 'biscuit' }, false],
  [{ resourceKey: 'safetyInfo' }, true],
  [{ resourceKey: 'activities', recordId: 'park' }, false],
  [{ resourceKey: 'household' }, true],
  [{ resourceKey: 'sitters', recordId: 'maya', type: 'create' }, true],
  [{ resourceKey: 'sitters', recordId: 'maya', type: 'update' }, false],
])('the edit %j affects the link: %s', (edit, expected) => {
  const selection = { childIds: ['leo'], petIds: [], sections: ['safety'], sitterId: 'maya' };
  expect(isEditShared(edit, selection)).toBe(expected);
});
