import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { listExpiryReminders } from '../utils/shareLink';
import { useGuide } from './useGuide';
import { useIsForeground } from './useIsForeground';
import { useClockOffsetMs } from './useLiveStatus';
import { useShareLinks } from './useShareLinks';

const permissionQueryKey = ['reminderPermission'];

/** `isGranted` is undefined until `requestPermission` has been called in this run of the app. */
export function useReminderPermission() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { data: isGranted } = useQuery({
    queryKey: permissionQueryKey,
    queryFn: skipToken,
    enabled: false,
    meta: { isPersisted: false },
  });

  async function requestPermission() {
    queryClient.setQueryData(permissionQueryKey, await reminders.requestPermission());
  }
  return { isGranted, requestPermission };
}

/** Keeps the device's scheduled reminders equal to the links' expiry times. */
export function useExpiryReminders() {
  const { reminders } = useServices();
  const links = useShareLinks().data;
  const guide = useGuide().data;
  const clockOffsetMs = useClockOffsetMs();
  // Either value changes when the permission may have been granted, in the app or in Settings.
  const { isGranted } = useReminderPermission();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!links || !guide || !isForeground) {
      return;
    }
    const deviceReminders = listExpiryReminders(links, guide).map((reminder) => ({
      ...reminder,
      date: subMilliseconds(reminder.date, clockOffsetMs),
    }));
    reminders.replaceAll(deviceReminders);
  }, [reminders, links, guide, clockOffsetMs, isGranted, isForeground]);
}
