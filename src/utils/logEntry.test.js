import { assert, property, shuffledSubarray } from 'fast-check';

import { mergeEntries, summarizeEntries } from './logEntry';

const formatMinute = (minute) => new Date(Date.UTC(2027, 9, 3, 19, minute)).toISOString();

function createEntry(id, { occurredMinute = 0, updatedMinute = 0, ...overrides } = {}) {
  return {
    id,
    type: 'nap',
    subjects: [],
    occurredAt: formatMinute(occurredMinute),
    createdAt: formatMinute(occurredMinute),
    updatedAt: formatMinute(updatedMinute),
    ...overrides,
  };
}

describe('mergeEntries', () => {
  test('sorts a backdated entry by when it happened', () => {
    const entries = [createEntry('dinner', { occurredMinute: 30, updatedMinute: 30 })];
    const backdatedEntry = createEntry('nap', { occurredMinute: 5, updatedMinute: 40 });
    expect(mergeEntries(entries, [backdatedEntry]).map(({ id }) => id)).toEqual(['dinner', 'nap']);
  });

  test('keeps the identity of the list when nothing changed', () => {
    const entries = [createEntry('nap')];
    expect(mergeEntries(entries, [])).toBe(entries);
  });

  test('keeps the latest revision of each entry, in any order of arrival', () => {
    const revisions = [0, 1, 2].flatMap((updatedMinute) =>
      [1, 2, 3].map((index) =>
        createEntry(`entry${index}`, { occurredMinute: -index, updatedMinute }),
      ),
    );
    const orders = shuffledSubarray(revisions, { minLength: revisions.length });
    assert(
      property(orders, (order) => {
        const actual = order.reduce((entries, entry) => mergeEntries(entries, [entry]), []);
        expect(actual).toEqual(revisions.slice(-3));
      }),
      { seed: 1 },
    );
  });
});

describe('summarizeEntries', () => {
  const firstSam = { id: 'first', name: 'Sam' };
  const secondSam = { id: 'second', name: 'Sam' };
  const listTexts = (entries) =>
    summarizeEntries([firstSam, secondSam], entries).map((row) => row.text);

  test('counts two children with one name separately', () => {
    const entries = [
      createEntry('a', { type: 'meal', subjects: [firstSam, secondSam] }),
      createEntry('b', { type: 'meal', subjects: [firstSam] }),
      createEntry('c', { type: 'diaper', subjects: [secondSam] }),
    ];
    expect(listTexts(entries)).toEqual(['2 meals', '1 meal · 1 diaper']);
  });

  test('does not count a retracted entry', () => {
    const entries = [createEntry('a', { subjects: [firstSam], retractedAt: formatMinute(1) })];
    expect(listTexts(entries)).toEqual(['Nothing logged', 'Nothing logged']);
  });

  test('counts a rescue dose as a dose and an incident', () => {
    const entries = [
      createEntry('a', { type: 'medication', isIncident: true, subjects: [firstSam] }),
    ];
    expect(listTexts(entries)[0]).toBe('1 dose · 1 incident');
  });

  test('keeps an incident that names nobody', () => {
    expect(listTexts([createEntry('a', { type: 'incident', isIncident: true })])[2]).toBe(
      '1 incident',
    );
  });
});
