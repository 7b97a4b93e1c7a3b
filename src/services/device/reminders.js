import * as Notifications from 'expo-notifications';

import { createTaskQueue } from '../../utils/createTaskQueue';

const CHANNEL_ID = 'reminders';

export function createReminders() {
  // Serialized, so that an older list is never scheduled after a newer one.
  const enqueueTask = createTaskQueue();

  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  async function scheduleReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    // An empty list is a sign-out or the end of every link, so delivered reminders go too.
    if (reminders.length === 0) {
      await Notifications.dismissAllNotificationsAsync();
      return;
    }
    if (!(await Notifications.getPermissionsAsync()).granted) {
      return;
    }
    await createChannel();
    const futureReminders = reminders.filter(({ date }) => new Date(date) > new Date());
    await Promise.all(futureReminders.map(scheduleReminder));
  }

  return {
    requestPermission,
    replaceAll: (reminders) => enqueueTask(() => scheduleReminders(reminders)),
  };
}

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Link reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleReminder({ id, title, body, date }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(date),
      channelId: CHANNEL_ID,
    },
  });
}
