// One loop does all of the card's network work in order: send the queue, refresh the page, update
// the offline copy. No step can therefore store a copy after another has deleted it.
import { renderConnectionStatus, renderOfflineCopyStatus } from './connectionStatus.js';
import { listQueuedItems, sendQueuedItems } from './entryQueue.js';
import { showGatePage } from './gatePage.js';
import { deleteOfflineCopy, getOfflineCopyTimes, updateOfflineCopy } from './offlineCopy.js';
import { calculatePageTimes, refreshCard } from './refresh.js';
import { showToast } from './toast.js';
import { renderUnsentEntries } from './unsentEntries.js';

const SYNC_INTERVAL_MS = 4000;

// `{ contactAt, expiresAt }` of what the page shows.
let pageTimes = calculatePageTimes(Date.now());
let announcedEntryId;
let isSyncing = false;
let isSyncPending = false;
let syncTimeoutId;

function isShowingCard() {
  return document.body.dataset.page === 'card';
}

function announceQueue(sentItems) {
  const unsentItem = listQueuedItems().pop();
  if (unsentItem && unsentItem.entry.id !== announcedEntryId) {
    announcedEntryId = unsentItem.entry.id;
    showToast(unsentItem.isIncident ? 'Not sent yet. Phone the parent now.' : 'Not sent yet.');
  } else if (sentItems.length > 0) {
    showToast(`Logged: ${sentItems.map(({ label }) => label).join('; ')}`);
  }
}

async function clearExpiredCard() {
  const body = document.createElement('body');
  body.dataset.page = 'no-signal';
  body.append(document.getElementById('no-signal-page').content);
  await showGatePage(body);
  await deleteOfflineCopy();
}

async function syncCard() {
  announceQueue(await sendQueuedItems());
  renderUnsentEntries();
  // A hidden page only sends: on 410 it would list the queue where nobody sees it.
  if (document.hidden) return;

  try {
    pageTimes = await refreshCard(pageTimes);
  } catch {
    if (Date.now() >= pageTimes.expiresAt) await clearExpiredCard();
    else renderConnectionStatus(pageTimes.contactAt);
    return;
  }
  if (!isShowingCard()) return;

  renderConnectionStatus(null);
  renderUnsentEntries();
  // A browser that blocks site data rejects every storage call.
  const hasCopy = await updateOfflineCopy(document.body.dataset.version, pageTimes).catch(
    () => false,
  );
  renderOfflineCopyStatus(hasCopy);
}

/** Syncs now, or right after the sync in progress. */
export async function requestSync() {
  isSyncPending = isSyncing;
  if (isSyncing || !isShowingCard()) return;
  isSyncing = true;
  clearTimeout(syncTimeoutId);
  try {
    await syncCard();
  } finally {
    isSyncing = false;
    syncTimeoutId = setTimeout(requestSync, isSyncPending ? 0 : SYNC_INTERVAL_MS);
  }
}

export async function startSync() {
  if (document.body.dataset.isOfflineCopy === 'true') {
    pageTimes = (await getOfflineCopyTimes()) ?? pageTimes;
    renderConnectionStatus(pageTimes.contactAt);
    renderOfflineCopyStatus(true);
  }
  addEventListener('online', requestSync);
  addEventListener('offline', requestSync);
  document.addEventListener('visibilitychange', requestSync);
  // The offline copy becomes usable when the worker is active.
  navigator.serviceWorker?.ready.then(requestSync);
  requestSync();
}
