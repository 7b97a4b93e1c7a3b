import { ENTRY_TYPES } from '../constants/sharing';
import { formatCount } from './text';

const SUMMARY_NOUNS = { meal: 'meal', nap: 'nap', diaper: 'diaper', medication: 'dose' };

export function sortNewestFirst(entries) {
  return [...entries].sort(
    (first, second) =>
      Date.parse(second.occurredAt) - Date.parse(first.occurredAt) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Merges by `id`, keeping the later `updatedAt`. The result is sorted newest first. */
export function mergeEntries(entries, changedEntries) {
  if (changedEntries.length === 0) {
    return entries;
  }
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const entry of changedEntries) {
    const existingEntry = entriesById.get(entry.id);
    if (!existingEntry || Date.parse(entry.updatedAt) >= Date.parse(existingEntry.updatedAt)) {
      entriesById.set(entry.id, entry);
    }
  }
  return sortNewestFirst(entriesById.values());
}

/** Returns "Nap · Ava" or "Ibuprofen · Leo", and "You" for the parent's own note. */
export function getEntryTitle(entry) {
  if (entry.author === 'parent' && entry.type === 'note') {
    return 'You';
  }
  const label = entry.dose?.medicineName ?? ENTRY_TYPES[entry.type].label;
  const names = entry.subjects.map((subject) => subject.name).join(', ');
  return names ? `${label} · ${names}` : label;
}

function describeEntryCounts(entries) {
  const counts = Object.entries(SUMMARY_NOUNS).map(([type, noun]) => ({
    count: entries.filter((entry) => entry.type === type).length,
    noun,
  }));
  const incidentCount = entries.filter((entry) => entry.isIncident).length;
  return [...counts, { count: incidentCount, noun: 'incident' }]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun))
    .join(' · ');
}

/**
 * Returns `{ id, name, text }` for each child and pet of the session or of one of its entries.
 * Retracted entries do not count. Entries that name nobody get a last row of their own.
 */
export function summarizeEntries(sessionSubjects, entries) {
  const countedEntries = entries.filter((entry) => !entry.retractedAt);
  const subjects = [...sessionSubjects, ...countedEntries.flatMap((entry) => entry.subjects)];
  const namesById = new Map(subjects.map(({ id, name }) => [id, name]));

  const rows = [...namesById].map(([id, name]) => {
    const subjectEntries = countedEntries.filter((entry) =>
      entry.subjects.some((subject) => subject.id === id),
    );
    return { id, name, text: describeEntryCounts(subjectEntries) || 'Nothing logged' };
  });
  const generalText = describeEntryCounts(
    countedEntries.filter((entry) => entry.subjects.length === 0),
  );
  return generalText ? [...rows, { id: 'general', name: 'General', text: generalText }] : rows;
}
