import * as Notifications from 'expo-notifications';

import { createReminders } from './reminders';

const mockScheduledIds = new Set();

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledIds.clear(),
  scheduleNotificationAsync: async ({ identifier }) => mockScheduledIds.add(identifier),
}));

const createReminder = (id, date = '2999-01-01T00:00:00Z') => ({ id, title: id, body: '', date });
const reminders = createReminders();

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({ granted: true }));

test('of two overlapping calls, the later list stays', async () => {
  reminders.replaceAll([createReminder('older')]);
  await reminders.replaceAll([createReminder('newer')]);

  expect([...mockScheduledIds]).toEqual(['newer']);
});

test('a past reminder is skipped', async () => {
  await reminders.replaceAll([createReminder('past', '2001-01-01T00:00:00Z'), createReminder('a')]);

  expect([...mockScheduledIds]).toEqual(['a']);
});

test('without permission, nothing is scheduled and nobody is prompted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await reminders.replaceAll([createReminder('a')]);

  expect([...mockScheduledIds]).toEqual([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an empty list also removes delivered reminders', async () => {
  await reminders.replaceAll([]);

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
