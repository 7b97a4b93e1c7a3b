// Writes this link's cache: the /offline page and the scripts. serviceWorker.js reads it.
import { CARD_PATH, parsePage, sendRequest } from './requests.js';

const COPY_PATH = `${CARD_PATH}/offline`;
const WORKER_PATH = '/c/service-worker.js';
const KEPT_HEADERS = ['content-type', 'content-security-policy', 'referrer-policy'];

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

// Unlike cache.add, this has a timeout, so that a stalled download cannot hold up the sync loop.
async function downloadFile(url) {
  const response = await sendRequest(url);
  if (response.status !== 200) throw new Error(`GET ${url} answered ${response.status}`);
  return response;
}

function storeFile(cache, url, { body, headers }, addedHeaders) {
  const keptHeaders = [...headers].filter(([name]) => KEPT_HEADERS.includes(name));
  const storedHeaders = { ...Object.fromEntries(keptHeaders), ...addedHeaders };
  return cache.put(url, new Response(body, { headers: storedHeaders }));
}

async function storeCopy(version, { contactAt, expiresAt }) {
  const copy = await downloadFile(COPY_PATH);
  if (copy.headers.get('Card-Page') !== 'card') throw new Error('GET /offline gave no card');

  const cache = await caches.open(CARD_PATH);
  const storedPaths = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  const scriptLinks = parsePage(copy).querySelectorAll('link[rel="modulepreload"]');
  const scriptPaths = Array.from(scriptLinks, (link) => link.getAttribute('href'));
  for (const path of scriptPaths) {
    if (!storedPaths.includes(path)) await storeFile(cache, path, await downloadFile(path));
  }
  await storeFile(cache, COPY_PATH, copy, {
    'Copy-Version': version,
    'Copy-Contact-At': contactAt,
    'Copy-Expires-At': expiresAt,
  });
  // Removes the scripts of an earlier release.
  for (const path of storedPaths) {
    if (path !== COPY_PATH && !scriptPaths.includes(path)) await cache.delete(path);
  }
}

async function isWorkerActive() {
  return Boolean((await navigator.serviceWorker.getRegistration())?.active);
}

/**
 * Brings the copy up to the card's `version`, which also changes once a minute and so renews the
 * copy's expiry. Resolves with whether a reload without a signal would now show a copy.
 */
export async function updateOfflineCopy(version, pageTimes) {
  if (!IS_SUPPORTED) return false;
  // The next sync retries both steps. Registration is not awaited, since it has no timeout.
  if (!(await isWorkerActive())) navigator.serviceWorker.register(WORKER_PATH).catch(() => {});
  if ((await findCopy())?.headers.get('Copy-Version') !== version) {
    await storeCopy(version, pageTimes).catch(() => {});
  }
  return Boolean(await findCopy()) && isWorkerActive();
}
