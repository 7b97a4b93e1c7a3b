import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { pickContact } from './pickContact';

jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

test('a denied permission is reported', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickContact()).toEqual({ status: 'denied' });
});

test('closing the picker is a cancellation', async () => {
  Contact.presentPicker.mockResolvedValue(null);

  expect(await pickContact()).toEqual({ status: 'cancelled' });
});

test.each([
  ['its mobile number', [{ number: '1' }, { label: 'Mobile', number: '2' }], '2'],
  ['its first number when none is mobile', [{ label: 'home', number: '1' }], '1'],
  ['an empty phone when it has none', [], ''],
])('a contact gives %s', async (description, phones, phone) => {
  Contact.presentPicker.mockResolvedValue({
    getFullName: async () => 'Maya',
    getPhones: async () => phones,
  });

  expect(await pickContact()).toEqual({ status: 'picked', name: 'Maya', phone });
});

describe('a contact that cannot be read', () => {
  beforeEach(() => {
    const readField = () => Promise.reject(new Error('Contact not found'));
    Contact.presentPicker.mockResolvedValue({ getFullName: readField, getPhones: readField });
  });

  test('is a denial when access is limited', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

    expect(await pickContact()).toEqual({ status: 'denied' });
  });

  test('otherwise gives a message for the parent', async () => {
    await expect(pickContact()).rejects.toThrow('That contact couldn’t be opened.');
  });
});
