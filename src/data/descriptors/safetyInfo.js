import { updateSafetyInfoBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';
import { createParagraphField } from './commonFields';

export const safetyInfo = defineResource({
  key: 'safetyInfo',
  path: '/v1/safety-info',
  isSingleton: true,
  section: 'safety',
  title: 'Health & Safety',
  noun: 'safety information',
  icon: 'health-and-safety',
  tone: 'teal',
  bodySchema: updateSafetyInfoBody,
  trackedFields: {
    evacuationMeetingPlace: 'a meeting place',
    firstAidLocation: 'the first-aid kit',
    exitRoutes: 'exit routes',
    extinguisherLocation: 'the extinguisher',
    waterShutoff: 'the water shutoff',
    gasShutoff: 'the gas shutoff',
    flashlightLocation: 'the flashlight',
  },
  groups: [
    {
      title: 'If there is a fire',
      icon: 'local-fire-department',
      tone: 'orange',
      fields: [
        createParagraphField('evacuationMeetingPlace', 'Meeting place', 'The mailbox'),
        createParagraphField('exitRoutes', 'Exit routes', 'Front door or patio'),
      ],
    },
    {
      title: 'Where to find things',
      icon: 'search',
      tone: 'teal',
      fields: [
        createParagraphField('firstAidLocation', 'First-aid kit', 'Hall closet, top shelf'),
        createParagraphField('extinguisherLocation', 'Fire extinguisher', 'Under the sink'),
        createParagraphField('flashlightLocation', 'Flashlight', 'Kitchen drawer'),
        createParagraphField('waterShutoff', 'Water shutoff', 'Basement, blue lever'),
        createParagraphField('gasShutoff', 'Gas shutoff', 'Outside, by the meter'),
      ],
    },
  ],
});
