// Every entry is written to localStorage before it is sent, and removed once the server has it.
// A queued item is { entry, label, isIncident, refusal }, where `entry` is the request body.
import { CARD_PATH, getErrorMessage, postJson } from './requests.js';

// One key for each entry, so that two tabs never overwrite each other's queue.
const KEY_PREFIX = `entry:${CARD_PATH}:`;

export function listQueuedItems() {
  try {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => JSON.parse(localStorage.getItem(key)))
      .sort((first, second) => first.entry.occurredAt.localeCompare(second.entry.occurredAt));
  } catch {
    // A browser that blocks site data throws on any access, and has queued nothing.
    return [];
  }
}

/** Throws when storage is blocked or full. */
export function saveQueuedItem(item) {
  localStorage.setItem(KEY_PREFIX + item.entry.id, JSON.stringify(item));
}

export function removeQueuedItem(entryId) {
  localStorage.removeItem(KEY_PREFIX + entryId);
}

/** Returns a version 4 UUID. crypto.randomUUID is missing on plain HTTP. */
export function createEntryId() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

// A proxy or a captive portal can answer with the same statuses, but not with JSON.
function isRefusal(response) {
  return (
    [400, 404, 409].includes(response?.status) &&
    response.headers.get('Content-Type')?.startsWith('application/json')
  );
}

/**
 * Sends the queue, oldest first, and returns the items that the server stored. An invalid entry
 * stays queued with its `refusal`; any other failure ends the run, to be retried.
 */
export async function sendQueuedItems() {
  const sentItems = [];
  for (const item of listQueuedItems().filter(({ refusal }) => !refusal)) {
    // `sentAt` lets the server correct `occurredAt` for this device's clock error.
    const body = { ...item.entry, sentAt: new Date().toISOString() };
    const response = await postJson(`${CARD_PATH}/log`, body).catch(() => null);
    if (response?.status === 201) {
      removeQueuedItem(item.entry.id);
      sentItems.push(item);
    } else if (isRefusal(response)) {
      saveQueuedItem({ ...item, refusal: getErrorMessage(response) });
    } else {
      break;
    }
  }
  return sentItems;
}
