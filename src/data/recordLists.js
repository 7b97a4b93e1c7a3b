import { FACILITY_KINDS } from './descriptors/medicalFacilities';
import { resources } from './resources';

function createList(resource, emptyTitle, emptyMessage) {
  return {
    title: resource.title,
    emptyTitle,
    emptyMessage,
    groups: [{ resource, addLabel: resource.addLabel }],
  };
}

/**
 * What each list screen shows. A group holds the records of one resource; with `preset` it holds
 * only the records that have those values, and a record added to it starts with them.
 */
export const recordLists = {
  children: createList(
    resources.children,
    'No children yet',
    'Allergies, medicines and routines go here, ready for any sitter.',
  ),
  pets: createList(
    resources.pets,
    'No pets yet',
    'If you have one, tell your sitter about food, walks and what to watch for.',
  ),
  activities: createList(
    resources.activities,
    'No activities yet',
    'List the games and outings that your sitter doesn’t need to ask about.',
  ),
  sitters: createList(
    resources.sitters,
    'No sitters yet',
    'Keep each sitter’s number, rate and hours in one place.',
  ),
  contacts: {
    title: 'Contacts',
    groups: [
      {
        resource: resources.emergencyContacts,
        title: resources.emergencyContacts.title,
        note: 'Your sitter calls in this order.',
        addLabel: resources.emergencyContacts.addLabel,
        isReorderable: true,
      },
      ...FACILITY_KINDS.map((kind) => ({
        resource: resources.medicalFacilities,
        title: kind.label,
        addLabel: kind.addLabel,
        preset: { kind: kind.value },
      })),
    ],
  },
};

export function selectGroupRecords({ resource, preset = {} }, guide) {
  return guide[resource.key].filter((record) =>
    Object.entries(preset).every(([name, value]) => record[name] === value),
  );
}
