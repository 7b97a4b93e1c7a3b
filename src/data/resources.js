import { isNone } from '../utils/text';
import { activities } from './descriptors/activities';
import { children } from './descriptors/children';
import { emergencyContacts } from './descriptors/emergencyContacts';
import { household } from './descriptors/household';
import { medicalFacilities } from './descriptors/medicalFacilities';
import { pets } from './descriptors/pets';
import { profile } from './descriptors/profile';
import { safetyInfo } from './descriptors/safetyInfo';
import { sitters } from './descriptors/sitters';
import { fieldTypes } from './fieldTypes';

/** Every resource descriptor, keyed as in the response of GET /v1/guide. */
export const resources = {
  profile,
  household,
  safetyInfo,
  children,
  pets,
  emergencyContacts,
  medicalFacilities,
  activities,
  sitters,
};

export function getRecordName(resource, record) {
  return resource.isSingleton ? resource.title : record[resource.nameField];
}

/** Returns the lines to show under a record's name. */
export function listRecordDetails(resource, record, guide) {
  return resource.getDetails(record, guide).filter((detail) => detail && !isNone(detail));
}

export function findField(resource, fieldName) {
  return resource.fields.find((field) => field.name === fieldName);
}

/** Returns a field's label and display text. A merge group is described by its first field. */
function describeField(resource, fieldName, record) {
  const mergeGroup = resource.mergeGroups.find((names) => names.includes(fieldName));
  const field = findField(resource, mergeGroup?.[0] ?? fieldName);
  const text = fieldTypes[field.type].format(record[field.name], record, field);
  return { label: field.label, text: text || 'Not filled in' };
}

/** Describes each field of the partial record `values`, with one entry for a merge group. */
export function describeValues(resource, values) {
  const descriptions = Object.keys(values).map((name) => describeField(resource, name, values));
  return [...new Map(descriptions.map((entry) => [entry.label, entry])).values()];
}
