import { createChildBody, createChildBodyMedicinesMax } from '../../api/generated/schemas';
import { formatAge } from '../../utils/age';
import { isBlank, isNone, joinDetails } from '../../utils/text';
import { formatWeight, isPlausibleWeight } from '../../utils/weight';
import { defineResource } from '../defineResource';
import {
  createNameField,
  createParagraphField,
  createPhoneField,
  createProperNounField,
} from './commonFields';
import { medicine } from './medicine';

const WEIGHT_RULE = {
  path: ['weight'],
  error: ({ input }) =>
    `Is ${input.weight} ${input.weightUnit} right? Check the number and the unit.`,
  // By default an object's rule is skipped while any other field is invalid.
  when: ({ value }) => typeof value.weight === 'number',
};

function toChildValues(values) {
  const hasNoKnownAllergies = isNone(values.allergies);
  return {
    ...values,
    allergies: hasNoKnownAllergies ? '' : values.allergies,
    hasNoKnownAllergies,
    // "None" beside a listed medicine would contradict it.
    medications:
      values.medicines.length > 0 && isNone(values.medications) ? '' : values.medications,
    weightUnit: values.weight === null ? null : values.weightUnit,
  };
}

const aboutGroup = {
  title: 'About',
  icon: 'child-care',
  tone: 'orange',
  fields: [
    createNameField('Leo', 'Enter your child’s name.'),
    { name: 'birthDate', label: 'Date of birth', type: 'date' },
    { name: 'weight', label: 'Weight', type: 'weight', hint: 'Paramedics ask for this.' },
    { name: 'weightUnit', label: 'Weight unit', type: 'hidden' },
  ],
};

const healthGroup = {
  title: 'Health',
  icon: 'medical-services',
  tone: 'pink',
  fields: [
    {
      ...createParagraphField('allergies', 'Allergies', 'Peanuts, penicillin'),
      type: 'allergies',
      alternateName: 'hasNoKnownAllergies',
      hint: 'If this is blank, your sitter is told to ask you.',
    },
    {
      ...createParagraphField('epiPenLocation', 'Where is the EpiPen?', 'Red pouch by the door'),
      isLowPriority: (child) => isBlank(child.allergies),
    },
    {
      name: 'emergencyPlan',
      label: 'Emergency plan',
      type: 'paragraph',
      example: 'EpiPen, then call for help',
      hint: 'Your own steps, shown word for word in an emergency.',
    },
    createParagraphField('conditions', 'Medical conditions', 'Mild asthma'),
    {
      name: 'medicines',
      label: 'Medicines',
      type: 'list',
      item: medicine,
      maximumCount: createChildBodyMedicinesMax,
      hint: 'List one here, and your sitter sees the last dose and the earliest next one.',
    },
    {
      ...createParagraphField('medications', 'Medication notes', 'Vitamin D at breakfast'),
      alternateName: 'medicines',
    },
    createProperNounField('pediatricianName', 'Pediatrician', 'Dr. Okafor'),
    createPhoneField('pediatricianPhone', 'Pediatrician’s phone', { allowsNone: true }),
    createParagraphField('insuranceInfo', 'Insurance', 'Plan and member ID'),
  ],
};

const routineGroup = {
  title: 'Daily routine',
  icon: 'bedtime',
  tone: 'purple',
  fields: [
    createParagraphField('bedtimeRoutine', 'Bedtime routine', 'Two books, bed at 7:30'),
    createParagraphField('mealTimes', 'Meal times', 'Dinner at 5:30'),
    createParagraphField('napSchedule', 'Naps', '1:00 to 2:30'),
    createParagraphField('bathInstructions', 'Bath', 'Shallow, never alone'),
    createParagraphField('calmingTechniques', 'What helps to calm down?', 'The gray bunny'),
    createParagraphField('screenTimeRules', 'Screen time', 'One show after dinner'),
  ],
};

export const children = defineResource({
  key: 'children',
  path: '/v1/children',
  section: 'children',
  title: 'Children',
  noun: 'child',
  addLabel: 'Add a child',
  deleteMessage: 'This also removes the child from every link. It can’t be undone.',
  icon: 'child-care',
  tone: 'pink',
  bodySchema: createChildBody,
  hasPhoto: true,
  mergeGroups: [
    ['allergies', 'hasNoKnownAllergies'],
    ['weight', 'weightUnit'],
  ],
  copyTitle: 'Copy from a sibling',
  copyMessage: 'Pediatrician, insurance and daily routine.',
  // Allergies, conditions and medicines are never copied: they belong to one child.
  copyableFields: [
    'pediatricianName',
    'pediatricianPhone',
    'insuranceInfo',
    ...routineGroup.fields.map((field) => field.name),
  ],
  trackedFields: {
    name: 'name',
    allergies: 'allergies',
    epiPenLocation: 'EpiPen location',
    medications: 'medicines',
    conditions: 'conditions',
    birthDate: 'date of birth',
    pediatricianName: 'pediatrician',
    pediatricianPhone: 'doctor’s phone',
    bedtimeRoutine: 'bedtime',
    mealTimes: 'meal times',
    napSchedule: 'naps',
    calmingTechniques: 'calming tips',
    insuranceInfo: 'insurance',
    bathInstructions: 'bath routine',
    screenTimeRules: 'screen time',
  },
  groups: [aboutGroup, healthGroup, routineGroup],
  getDetails: (child) => [
    joinDetails([formatAge(child.birthDate), formatWeight(child.weight, child.weightUnit)]),
  ],
  getWarning: ({ allergies }) => !isBlank(allergies) && `Allergies: ${allergies}`,
  getDefaults: ({ region }) => ({ weightUnit: region.weightUnit }),
  extendFormSchema: (schema) =>
    schema
      .refine((values) => isPlausibleWeight(values.weight, values.weightUnit), WEIGHT_RULE)
      .transform(toChildValues),
});
