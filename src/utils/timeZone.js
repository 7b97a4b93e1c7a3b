import { tzOffset } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';

function isSupported(timeZone) {
  return !Number.isNaN(tzOffset(timeZone, new Date()));
}

/**
 * Returns `timeZone` or an equivalent name that this device knows, and otherwise undefined. Hermes
 * uses the system's zone database, so an older phone knows Europe/Kiev and rejects Europe/Kyiv.
 */
export function findSupportedTimeZone(timeZone) {
  if (isSupported(timeZone)) {
    return timeZone;
  }
  return rawTimeZones.find(({ group }) => group.includes(timeZone))?.group.find(isSupported);
}
