import { isBlank, isNone } from './text';

const isUnset = (text) => isBlank(text) || isNone(text);

/** Returns what the emergency block would lack, each with the editor in which to add it. */
export function listEmergencyGaps(guide, { isCareElsewhere }) {
  const gaps = [
    {
      isMissing: !isCareElsewhere && isUnset(guide.household.address),
      message: 'Your address is missing',
      route: ['RecordEditor', { resourceKey: 'household', focusField: 'address' }],
    },
    {
      isMissing: isUnset(guide.profile.phone),
      message: 'Your phone number is missing',
      route: ['Profile', { focusField: 'phone' }],
    },
    {
      isMissing: guide.emergencyContacts.length === 0,
      message: 'A backup contact is missing',
      route: ['RecordEditor', { resourceKey: 'emergencyContacts' }],
    },
  ];
  return gaps.filter((gap) => gap.isMissing);
}

/** Reports whether a link with `selection` shows the record that an outbox `edit` changes. */
export function isEditShared({ resourceKey, recordId, type }, selection) {
  switch (resourceKey) {
    case 'children':
      return selection.childIds.includes(recordId);
    case 'pets':
      return selection.petIds.includes(recordId);
    case 'safetyInfo':
      return selection.sections.includes('safety');
    case 'activities':
      return selection.sections.includes('activities');
    case 'sitters':
      return type === 'create' && selection.sitterId === recordId;
    default:
      return true;
  }
}
