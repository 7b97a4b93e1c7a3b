import { findField, resources } from './resources';

function createStep(resource, fieldNames, texts) {
  return { resource, fields: fieldNames.map((name) => findField(resource, name)), ...texts };
}

/** The least that makes a first link useful in an emergency. */
export const quickStartSteps = [
  createStep(resources.profile, ['name', 'phone'], {
    title: 'How can your sitter reach you?',
  }),
  createStep(resources.household, ['address', 'crossStreets'], {
    title: 'Where do you live?',
  }),
  createStep(resources.children, ['name', 'allergies', 'epiPenLocation'], {
    title: 'Who needs looking after?',
    addAnotherLabel: 'Add another child',
  }),
];
