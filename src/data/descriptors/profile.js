import { updateProfileBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';
import { createNameField } from './commonFields';

export const profile = defineResource({
  key: 'profile',
  path: '/v1/profile',
  isSingleton: true,
  title: 'Profile',
  noun: 'profile',
  icon: 'person',
  tone: 'blue',
  bodySchema: updateProfileBody,
  groups: [
    {
      title: 'You',
      icon: 'person',
      tone: 'blue',
      fields: [
        {
          ...createNameField('Dana Rivera'),
          label: 'Your name',
          inputProps: { autoCapitalize: 'words', autoComplete: 'name' },
        },
        {
          name: 'phone',
          label: 'Your phone',
          type: 'phone',
          example: '202 555 0143',
          hint: 'Your sitter calls this number first.',
          inputProps: { autoComplete: 'tel' },
        },
      ],
    },
    {
      title: 'Emergency services',
      icon: 'emergency',
      tone: 'pink',
      fields: [
        {
          name: 'emergencyNumber',
          label: 'Emergency number',
          type: 'serviceNumber',
          example: '911',
          hint: 'Filled in from your phone’s region. Check that it’s right where you live.',
          requiredMessage: 'Enter the number that your sitter should call in an emergency.',
        },
        {
          name: 'poisonControlNumber',
          label: 'Poison Control',
          type: 'serviceNumber',
          example: '1-800-222-1222',
        },
      ],
    },
    {
      title: 'Region',
      icon: 'public',
      tone: 'green',
      fields: [
        {
          name: 'timeZone',
          label: 'Home time zone',
          type: 'timeZone',
          hint: 'You and your sitter see all times in this zone.',
        },
        { name: 'currency', label: 'Currency', type: 'currency', hint: 'For your sitters’ pay.' },
      ],
    },
  ],
});
