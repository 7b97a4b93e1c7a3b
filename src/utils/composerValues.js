import { isAfter } from 'date-fns/isAfter';

import { DURATION_HOURS } from '../constants/sharing';
import { getSelectedExpiry, suggestDurationHours } from './linkDuration';
import { toUtcString } from './pickedTime';
import { findSitter } from './shareLink';

const getIds = (records) => records.map((record) => record.id);

export function setMembership(items, item, isMember) {
  const otherItems = items.filter((otherItem) => otherItem !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

export function getChangedValues(baseValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[field]),
    ),
  );
}

/** `household` holds the door codes, so it is never selected by default. */
export function getDefaultValues(guide) {
  return {
    childIds: getIds(guide.children),
    petIds: getIds(guide.pets),
    sections: ['safety', 'contacts', 'activities'],
    durationHours: 8,
    extensionHours: 0,
    hasPin: false,
    // An empty `pin` with `hasPin` keeps the PIN of the link being edited.
    pin: '',
    suggestedPin: null,
    sitterId: null,
    parentLocation: '',
    venuePhone: '',
    expectedReturn: null,
    note: '',
    isCareElsewhere: false,
    careAddress: '',
    careEpiPenLocation: '',
  };
}

/** Removes the ids of records that are not in `guide`. */
function removeUnknownIds(values, guide) {
  return {
    ...values,
    childIds: values.childIds.filter((id) => getIds(guide.children).includes(id)),
    petIds: values.petIds.filter((id) => getIds(guide.pets).includes(id)),
    sitterId: findSitter(guide, values.sitterId)?.id ?? null,
  };
}

export function restoreDraftValues(draft, guide, now) {
  const values = removeUnknownIds(draft, guide);
  const isReturnAhead = values.expectedReturn !== null && isAfter(values.expectedReturn, now);
  return { ...values, expectedReturn: isReturnAhead ? values.expectedReturn : null };
}

/** Returns the values that "Same as last time" copies. The outing and the PIN are never copied. */
export function getRepeatedValues(link, guide) {
  const { childIds, petIds, sections, durationHours, hasPin, sitterId } = link;
  const { careAddress, careEpiPenLocation } = link;
  return {
    ...removeUnknownIds({ childIds, petIds, sitterId }, guide),
    sections,
    durationHours,
    hasPin,
    isCareElsewhere: Boolean(careAddress || careEpiPenLocation),
    careAddress,
    careEpiPenLocation,
  };
}

export function getLinkValues(link, guide) {
  const { childIds, petIds, parentLocation, venuePhone, expectedReturn, note } = link;
  return {
    ...getDefaultValues(guide),
    ...getRepeatedValues(link, guide),
    childIds,
    petIds,
    parentLocation,
    venuePhone,
    expectedReturn,
    note,
  };
}

/**
 * Returns `values` with `changes` and with the suggestions that follow from them. `link` is the
 * link being edited, if any. `suggestPin({ isPermanent })` returns a random PIN.
 */
export function applyChanges(values, changes, { link, now, suggestPin }) {
  const next = { ...values, ...changes };

  if (changes.expectedReturn && !link && values.durationHours !== null) {
    // Only the parent may choose a permanent link; the composer's warning offers it.
    next.durationHours = suggestDurationHours(changes.expectedReturn, now) ?? DURATION_HOURS.at(-1);
  }
  const hasAddedCodes =
    next.sections.includes('household') && !values.sections.includes('household');
  if (hasAddedCodes && changes.hasPin === undefined) {
    next.hasPin = true;
  }

  const isPermanent = next.durationHours === null;
  const needsPin = next.hasPin && !values.hasPin && !link?.hasPin;
  const needsLongerPin =
    isPermanent && values.durationHours !== null && next.pin === next.suggestedPin;
  if (needsPin || needsLongerPin) {
    next.suggestedPin = suggestPin({ isPermanent });
    next.pin = next.suggestedPin;
  }
  return next;
}

/** Returns the API's ShareLinkInput. Records that the server does not have yet are left out. */
export function toLinkInput(values, guide) {
  const keepSynced = (records) => records.filter((record) => record.createdAt);
  const { childIds, petIds, sitterId } = removeUnknownIds(values, {
    children: keepSynced(guide.children),
    pets: keepSynced(guide.pets),
    sitters: keepSynced(guide.sitters),
  });
  return {
    childIds,
    petIds,
    sitterId,
    sections: values.sections,
    durationHours: values.durationHours,
    pin: values.hasPin ? values.pin : '',
    parentLocation: values.parentLocation,
    venuePhone: values.venuePhone,
    expectedReturn: values.expectedReturn,
    note: values.note,
    careAddress: values.isCareElsewhere ? values.careAddress : '',
    careEpiPenLocation: values.isCareElsewhere ? values.careEpiPenLocation : '',
  };
}

/** Returns only the fields that differ from `link`, so that another phone's changes survive. */
export function toLinkUpdate(values, link, guide) {
  const { pin, ...input } = toLinkInput(values, guide);
  // Both sides lack any child or pet that `guide` does not have yet, so it stays on the link.
  const update = getChangedValues(toLinkInput(getLinkValues(link, guide), guide), input);
  if (pin !== '' || values.hasPin !== link.hasPin) {
    update.pin = pin;
  }
  if (values.extensionHours > 0) {
    update.expiresAt = toUtcString(getSelectedExpiry(values, link));
  }
  return update;
}
