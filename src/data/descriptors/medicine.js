import { createChildBody } from '../../api/generated/schemas';
import { describeMedicine } from '../../utils/medicine';
import { joinDetails } from '../../utils/text';
import { defineListItem } from '../defineListItem';
import { createNameField } from './commonFields';

export const medicine = defineListItem(createChildBody.shape.medicines, {
  noun: 'medicine',
  addLabel: 'Add a medicine',
  note: 'Copy this from the label or your doctor. Backsoon never works out a dose.',
  describe: (item) => joinDetails([describeMedicine(item), item.location]),
  fields: [
    { name: 'id', type: 'hidden' },
    {
      ...createNameField('Children’s ibuprofen', 'Enter the medicine’s name.'),
      label: 'Medicine name',
    },
    {
      name: 'dose',
      label: 'Dose',
      type: 'text',
      example: '5 mL',
      inputProps: { autoCapitalize: 'none', autoCorrect: false },
    },
    { name: 'location', label: 'Where is it kept?', type: 'text', example: 'Bathroom cabinet' },
    { name: 'minimumIntervalHours', label: 'Hours between doses, at least', type: 'number' },
    {
      name: 'maximumDosesPerDay',
      label: 'Most doses in 24 hours',
      type: 'number',
      isInteger: true,
    },
    {
      name: 'isRescue',
      label: 'Rescue medicine',
      type: 'switch',
      hint: 'Like an EpiPen. Your sitter is never told to wait, and you are alerted if it is used.',
    },
  ],
});
