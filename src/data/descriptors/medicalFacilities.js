import { createMedicalFacilityBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';
import { createNameField, createParagraphField, createPhoneField } from './commonFields';

export const FACILITY_KINDS = [
  { value: 'hospital', label: 'Hospital', addLabel: 'Add a hospital' },
  { value: 'urgentCare', label: 'Urgent care', addLabel: 'Add urgent care' },
];

export const medicalFacilities = defineResource({
  key: 'medicalFacilities',
  path: '/v1/medical-facilities',
  section: 'contacts',
  title: 'Hospital and urgent care',
  noun: 'place',
  addLabel: 'Add a place for care',
  icon: 'local-hospital',
  tone: 'pink',
  bodySchema: createMedicalFacilityBody,
  trackedFields: { name: 'name', address: 'address', phone: 'phone' },
  groups: [
    {
      fields: [
        { name: 'kind', label: 'Type', type: 'choice', options: FACILITY_KINDS },
        createNameField('Riverside Children’s', 'Enter the name of the place.'),
        {
          ...createParagraphField('address', 'Address', '90 River Road'),
          inputProps: { autoCapitalize: 'words', autoComplete: 'off' },
        },
        createPhoneField('phone', 'Phone', { allowsNone: true }),
      ],
    },
  ],
  getDetails: (facility) => [facility.address, facility.phone],
  getDefaults: () => ({ kind: 'hospital' }),
});
