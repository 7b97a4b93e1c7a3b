// Writes this link's cache: the /offline page and the scripts. serviceWorker.js reads it.
import { CARD_PATH, parsePage, sendRequest } from './requests.js';

const COPY_PATH = `${CARD_PATH}/offline`;
const KEPT_HEADERS = ['Content-Type', 'Content-Security-Policy', 'Referrer-Policy'];

// Plain HTTP has neither service workers nor Cache Storage.
const IS_SUPPORTED = 'serviceWorker' in navigator;

async function findCopy() {
  return IS_SUPPORTED ? caches.match(COPY_PATH, { cacheName: CARD_PATH }) : undefined;
}

/** Returns the stored copy's `{ contactAt, expiresAt }` in this device's clock, or null. */
export async function getOfflineCopyTimes() {
  const copy = await findCopy();
  if (!copy) return null;
  return {
    contactAt: Number(copy.headers.get('Copy-Contact-At')),
    expiresAt: Number(copy.headers.get('Copy-Expires-At')),
  };
}

export async function deleteOfflineCopy() {
  if (IS_SUPPORTED) await caches.delete(CARD_PATH);
}

async function storeScripts(cache, page) {
  const scriptUrls = Array.from(
    page.querySelectorAll('link[rel="modulepreload"]'),
    (link) => new URL(link.getAttribute('href'), location.href).href,
  );
  const storedUrls = (await cache.keys()).map(({ url }) => url);
  await cache.addAll(scriptUrls.filter((url) => !storedUrls.includes(url)));
}

/**
 * Brings the copy up to the card's `version`, which also changes once a minute and so renews the
 * copy's expiry. Resolves with whether this browser now has a copy.
 */
export async function updateOfflineCopy(version, { contactAt, expiresAt }) {
  if (!IS_SUPPORTED) return false;
  if ((await findCopy())?.headers.get('Copy-Version') === version) return true;

  await navigator.serviceWorker.register('/c/service-worker.js');
  const response = await sendRequest(COPY_PATH);
  if (response.headers.get('Card-Page') !== 'card') {
    throw new Error(`GET /offline answered ${response.status} without a card`);
  }
  const cache = await caches.open(CARD_PATH);
  await storeScripts(cache, parsePage(response));
  const headers = {
    ...Object.fromEntries(KEPT_HEADERS.map((name) => [name, response.headers.get(name)])),
    'Copy-Version': version,
    'Copy-Contact-At': contactAt,
    'Copy-Expires-At': expiresAt,
  };
  await cache.put(COPY_PATH, new Response(response.body, { headers }));
  await navigator.serviceWorker.ready;
  return true;
}
