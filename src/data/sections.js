import { calculateCompletionPercent, countFilled } from '../utils/completion';
import { createChecklist } from './checklists';
import { FACILITY_KINDS } from './descriptors/medicalFacilities';
import { resources } from './resources';

function createPresenceItem(resource, guide) {
  return { isFilled: guide[resource.key].length > 0, prompt: resource.addLabel };
}

/** Checks the most complete facility of `kind`. */
function createFacilityChecklist(guide, kind) {
  const resource = resources.medicalFacilities;
  const formatPrompt = (words) => `Add ${kind.label.toLowerCase()} ${words}`;
  const [mostCompleteChecklist] = guide.medicalFacilities
    .filter((facility) => facility.kind === kind.value)
    .map((facility) => createChecklist(resource, [facility], formatPrompt))
    .sort((first, second) => countFilled(second) - countFilled(first));

  return mostCompleteChecklist ?? createChecklist(resource, [{}], () => kind.addLabel);
}

function createSection(resource, overrides) {
  const { section, title, icon, tone, key } = resource;
  return {
    key: section,
    title,
    icon,
    tone,
    resourceKeys: [key],
    describeComplete: () => 'All set',
    ...overrides,
  };
}

function createSingletonSection(resource) {
  return createSection(resource, {
    singletonKey: resource.key,
    getChecklist: (guide) => createChecklist(resource, [guide[resource.key]]),
  });
}

// Every record has the same number of tracked fields, so one checklist over all of them gives
// their average with a single rounding.
function createAveragedSection(resource) {
  const formatPrompt = (words, record) => `Add ${record.name}’s ${words}`;
  return createSection(resource, {
    getChecklist: (guide) =>
      guide[resource.key].length === 0
        ? [createPresenceItem(resource, guide)]
        : createChecklist(resource, guide[resource.key], formatPrompt),
    describeComplete: (guide) => guide[resource.key].map((record) => record.name).join(', '),
  });
}

/** The guide's six sections, in the order of Home's tiles. */
export const sections = [
  createSingletonSection(resources.household),
  createSection(resources.emergencyContacts, {
    title: 'Contacts',
    resourceKeys: ['emergencyContacts', 'medicalFacilities'],
    getChecklist: (guide) => [
      createPresenceItem(resources.emergencyContacts, guide),
      ...FACILITY_KINDS.flatMap((kind) => createFacilityChecklist(guide, kind)),
    ],
  }),
  createAveragedSection(resources.children),
  createAveragedSection(resources.pets),
  createSection(resources.activities, {
    getChecklist: (guide) => [createPresenceItem(resources.activities, guide)],
    describeComplete: (guide) => `${guide.activities.length} approved`,
  }),
  createSingletonSection(resources.safetyInfo),
];

/** Returns the ring's percent, and a hint that names the most useful missing field. */
export function summarizeSection(section, guide) {
  const checklist = section.getChecklist(guide);
  const missingItem = checklist.find((item) => !item.isFilled);
  return {
    percent: calculateCompletionPercent(checklist),
    hint: missingItem?.prompt ?? section.describeComplete(guide),
  };
}
