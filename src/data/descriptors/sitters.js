import { createSitterBody } from '../../api/generated/schemas';
import { formatMoney } from '../../utils/money';
import { defineResource } from '../defineResource';
import { createNameField, createPhoneField } from './commonFields';

export const sitters = defineResource({
  key: 'sitters',
  path: '/v1/sitters',
  title: 'Sitters',
  noun: 'sitter',
  addLabel: 'Add a sitter',
  deleteMessage: 'Past sessions stay in Activity, but this sitter’s timesheet goes away.',
  icon: 'people',
  tone: 'green',
  bodySchema: createSitterBody,
  hasInitial: true,
  isImportable: true,
  groups: [
    {
      fields: [
        createNameField('Maya Chen', 'Enter the sitter’s name.'),
        createPhoneField('phone', 'Phone'),
        { name: 'relationship', label: 'Relationship', type: 'text', example: 'Neighbor' },
        {
          name: 'hourlyRate',
          label: 'Hourly rate',
          type: 'money',
          example: '18.50',
          hint: 'A new rate applies to future sessions.',
        },
        {
          name: 'notes',
          label: 'Notes',
          type: 'paragraph',
          example: 'Free on weekends, knows CPR',
          hint: 'Only you see these.',
        },
      ],
    },
  ],
  getDetails: ({ relationship, hourlyRate }, { profile }) => [
    relationship,
    hourlyRate > 0 && `${formatMoney(hourlyRate, profile.currency)} an hour`,
  ],
});
