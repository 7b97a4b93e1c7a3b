import { createPetBody, createPetBodyVaccinesMax } from '../../api/generated/schemas';
import { formatCalendarDate } from '../../utils/time';
import { defineListItem } from '../defineListItem';
import { defineResource } from '../defineResource';
import {
  createNameField,
  createParagraphField,
  createPhoneField,
  createProperNounField,
} from './commonFields';

const vaccine = defineListItem(createPetBody.shape.vaccines, {
  noun: 'vaccine',
  addLabel: 'Add a vaccine',
  describe: (item) => item.date && formatCalendarDate(item.date),
  fields: [
    { ...createNameField('Rabies', 'Enter the vaccine’s name.'), label: 'Vaccine name' },
    { name: 'date', label: 'Date given', type: 'date' },
  ],
});

export const pets = defineResource({
  key: 'pets',
  path: '/v1/pets',
  section: 'pets',
  title: 'Pets',
  noun: 'pet',
  addLabel: 'Add a pet',
  deleteMessage: 'This also removes the pet from every link. It can’t be undone.',
  icon: 'pets',
  tone: 'purple',
  bodySchema: createPetBody,
  trackedFields: {
    name: 'name',
    behaviorWarnings: 'warnings',
    childInteractionRules: 'rules with children',
    feedingSchedule: 'feeding times',
    vetName: 'vet',
    vetPhone: 'vet’s phone',
    walkSchedule: 'walks',
    vaccines: 'vaccines',
    breed: 'breed',
  },
  groups: [
    {
      title: 'About',
      icon: 'pets',
      tone: 'purple',
      fields: [
        createNameField('Biscuit', 'Enter your pet’s name.'),
        createProperNounField('breed', 'Breed', 'Beagle'),
      ],
    },
    {
      title: 'Daily care',
      icon: 'restaurant',
      tone: 'orange',
      fields: [
        createParagraphField('feedingSchedule', 'Feeding', 'One cup at 6:00'),
        createParagraphField('walkSchedule', 'Walks', 'Backyard before bed'),
        createParagraphField('behaviorWarnings', 'Behavior warnings', 'Bolts at open doors'),
        createParagraphField(
          'childInteractionRules',
          'Rules with children',
          'Never alone together',
        ),
      ],
    },
    {
      title: 'Health',
      icon: 'medical-services',
      tone: 'pink',
      fields: [
        createProperNounField('vetName', 'Vet', 'Parkside Clinic'),
        createPhoneField('vetPhone', 'Vet’s phone', { allowsNone: true }),
        {
          name: 'vaccines',
          label: 'Vaccines',
          type: 'list',
          item: vaccine,
          maximumCount: createPetBodyVaccinesMax,
        },
      ],
    },
  ],
  getDetails: (pet) => [pet.breed],
});
