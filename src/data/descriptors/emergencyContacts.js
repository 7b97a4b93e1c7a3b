import { createEmergencyContactBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';
import { createNameField, createPhoneField } from './commonFields';

export const emergencyContacts = defineResource({
  key: 'emergencyContacts',
  path: '/v1/emergency-contacts',
  section: 'contacts',
  title: 'Emergency contacts',
  noun: 'contact',
  addLabel: 'Add a contact',
  icon: 'contact-phone',
  tone: 'orange',
  bodySchema: createEmergencyContactBody,
  hasInitial: true,
  isImportable: true,
  groups: [
    {
      fields: [
        createNameField('Rosa Rivera', 'Enter the contact’s name.'),
        createPhoneField('phone', 'Phone', {
          requiredMessage: 'Enter a number that your sitter can call.',
        }),
        { name: 'relationship', label: 'Relationship', type: 'text', example: 'Grandmother' },
        { name: 'order', label: 'Position in the list', type: 'hidden' },
      ],
    },
  ],
  getDetails: (contact) => [contact.relationship, contact.phone],
  getDefaults: ({ guide }) => ({
    order: Math.max(-1, ...guide.emergencyContacts.map((contact) => contact.order ?? 0)) + 1,
  }),
});
