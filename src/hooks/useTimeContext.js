import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { findSupportedTimeZone } from '../utils/timeZone';
import { useGuide } from './useGuide';
import { useIsForeground } from './useIsForeground';
import { useClockOffsetMs } from './useLiveStatus';

const TICK_INTERVAL_MS = 15_000;

function useDeviceTime() {
  const isForeground = useIsForeground();
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const timerId = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isForeground]);

  // A timer does not run in the background, so the time is read again on return.
  const [wasForeground, setWasForeground] = useState(isForeground);
  if (wasForeground !== isForeground) {
    setWasForeground(isForeground);
    setDeviceTime(Date.now);
  }
  return deviceTime;
}

/** Returns the TimeContext of utils/time.js. Its `now` follows the server's clock. */
export function useTimeContext() {
  const { getRegionDefaults } = useServices();
  const familyTimeZone = useGuide().data?.profile.timeZone;
  const clockOffsetMs = useClockOffsetMs();
  const deviceTime = useDeviceTime();

  return useMemo(() => {
    const deviceTimeZone = getRegionDefaults().timeZone;
    return {
      now: new Date(deviceTime + clockOffsetMs),
      timeZone: findSupportedTimeZone(familyTimeZone ?? deviceTimeZone) ?? deviceTimeZone,
      deviceTimeZone,
    };
  }, [getRegionDefaults, familyTimeZone, deviceTime, clockOffsetMs]);
}
