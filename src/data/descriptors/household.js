import { updateHouseholdBody } from '../../api/generated/schemas';
import { defineResource } from '../defineResource';
import { createParagraphField } from './commonFields';

/** A value that must stay exactly as typed, so the keyboard neither corrects nor learns it. */
function createVerbatimField(name, label, example) {
  return {
    name,
    label,
    type: 'text',
    example,
    allowsNone: true,
    inputProps: {
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
    },
  };
}

export const household = defineResource({
  key: 'household',
  path: '/v1/household',
  isSingleton: true,
  section: 'home',
  title: 'Home',
  noun: 'home',
  icon: 'home',
  tone: 'blue',
  bodySchema: updateHouseholdBody,
  trackedFields: {
    address: 'your address',
    crossStreets: 'cross streets',
    doorLockNotes: 'door-lock notes',
    alarmCode: 'the alarm code',
    wifiName: 'the WiFi name',
    wifiPassword: 'the WiFi password',
    houseRules: 'house rules',
    gateCode: 'the gate code',
    garageCode: 'the garage code',
  },
  groups: [
    {
      title: 'Where you live',
      icon: 'place',
      tone: 'blue',
      fields: [
        {
          name: 'address',
          label: 'Address',
          type: 'paragraph',
          example: '418 Alder Lane, Portland',
          hint: 'In an emergency, your sitter reads this out.',
          inputProps: { autoCapitalize: 'words', autoComplete: 'street-address' },
        },
        createParagraphField('crossStreets', 'Cross streets', 'Oak and 5th'),
      ],
    },
    {
      title: 'WiFi and codes',
      icon: 'vpn-key',
      tone: 'purple',
      note: 'Shared only in the links that you choose.',
      fields: [
        createVerbatimField('wifiName', 'WiFi name', 'RiveraHome'),
        createVerbatimField('wifiPassword', 'WiFi password'),
        createVerbatimField('alarmCode', 'Alarm code', '2580, then Off'),
        createVerbatimField('gateCode', 'Gate code', '#1942'),
        createVerbatimField('garageCode', 'Garage code', '7731'),
        createParagraphField('doorLockNotes', 'Door-lock notes', 'Lift the handle to lock'),
      ],
    },
    {
      title: 'Rules',
      icon: 'rule',
      tone: 'green',
      fields: [createParagraphField('houseRules', 'House rules', 'Shoes off, no visitors')],
    },
  ],
});
