import { createApprovedActivityBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';

export const activities = defineResource({
  key: 'activities',
  path: '/v1/activities',
  section: 'activities',
  title: 'Activities',
  noun: 'activity',
  addLabel: 'Add an activity',
  nameField: 'title',
  icon: 'park',
  tone: 'green',
  bodySchema: createApprovedActivityBody,
  groups: [
    {
      fields: [
        {
          name: 'title',
          label: 'Activity or outing',
          type: 'text',
          example: 'Alder Park playground',
          requiredMessage: 'Enter the activity or outing.',
        },
        { name: 'notes', label: 'Notes', type: 'paragraph', example: 'Bring hats, home by 5:00' },
      ],
    },
  ],
  getDetails: (activity) => [activity.notes],
});
