import { mergeFields, pickChangedFields } from './merge';

const MERGE_GROUPS = [['allergies', 'hasNoKnownAllergies']];

describe('pickChangedFields', () => {
  test('includes the whole group of a changed field', () => {
    const base = { name: 'Leo', allergies: '', hasNoKnownAllergies: false };

    expect(pickChangedFields(base, { name: 'Leo', allergies: 'egg' }, MERGE_GROUPS)).toEqual({
      allergies: 'egg',
      hasNoKnownAllergies: false,
    });
  });

  test.each([
    ['an omitted field and empty text', undefined, ''],
    ['null and an empty list', null, []],
    ['lists that differ in omitted fields', [{ name: 'Rabies' }], [{ name: 'Rabies', date: null }]],
  ])('finds no change between %s', (description, before, after) => {
    expect(pickChangedFields({ field: before }, { field: after }, [])).toEqual({});
  });

  test.each([
    ['text that is cleared', '4821', ''],
    ['null that becomes zero', null, 0],
    ['a list that loses its last item', [{ name: 'A' }, { name: 'B' }], [{ name: 'A' }]],
    ['a list that is reordered', [{ name: 'A' }, { name: 'B' }], [{ name: 'B' }, { name: 'A' }]],
  ])('finds a change in %s', (description, before, after) => {
    expect(pickChangedFields({ field: before }, { field: after }, [])).toEqual({ field: after });
  });
});

describe('mergeFields', () => {
  test.each([
    ['writes a field that only I changed', 'base', { bath: 'mine' }, []],
    ['writes nothing when both made the same change', 'mine', {}, []],
    ['reports a field that both changed differently', 'theirs', {}, [['bath']]],
  ])('%s', (description, theirValue, changes, conflictingGroups) => {
    const sides = { base: { bath: 'base' }, mine: { bath: 'mine' }, theirs: { bath: theirValue } };

    expect(mergeFields(sides, MERGE_GROUPS)).toEqual({ changes, conflictingGroups });
  });

  test('reports a group in which each side changed another member', () => {
    const sides = {
      base: { allergies: '', hasNoKnownAllergies: false },
      mine: { allergies: '', hasNoKnownAllergies: true },
      theirs: { allergies: 'peanut', hasNoKnownAllergies: false },
    };

    expect(mergeFields(sides, MERGE_GROUPS)).toEqual({
      changes: {},
      conflictingGroups: MERGE_GROUPS,
    });
  });
});
