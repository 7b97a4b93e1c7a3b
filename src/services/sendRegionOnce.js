import { resources } from '../data/resources';
import { ignoreError } from '../utils/ignoreError';
import { pickFields } from '../utils/merge';

const REGION_FIELD_NAMES = ['timeZone', 'currency', 'emergencyNumber', 'poisonControlNumber'];

/**
 * Replaces the placeholder region of a new account with the device's, as soon as the account may
 * edit. A profile that anyone has edited is left alone. Returns a function that stops waiting.
 */
export function sendRegionOnce({ outbox, userStore, getRegionDefaults }) {
  const unsubscribeFunctions = [outbox.subscribe(sendIfReady), userStore.subscribe(sendIfReady)];

  function stopWaiting() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  function sendIfReady() {
    const { guide, edits } = outbox.getState();
    if (!guide || !userStore.getState().isEntitled) {
      return;
    }
    stopWaiting();
    const hasUnsentEdit = edits.some((edit) => edit.resourceKey === resources.profile.key);
    if (guide.profile.version === 1 && !hasUnsentEdit) {
      const region = pickFields(getRegionDefaults(), REGION_FIELD_NAMES);
      outbox.updateRecord(resources.profile, guide.profile, region).catch(ignoreError);
    }
  }

  return stopWaiting;
}
