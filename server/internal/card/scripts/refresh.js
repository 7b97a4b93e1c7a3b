import { ACCESS_DENIED_PAGES, showGatePage } from './gatePage.js';
import { patchNode } from './patch.js';
import { CARD_PATH, parsePage, sendRequest } from './requests.js';
import { showToast } from './toast.js';

function listAnnouncements() {
  return Array.from(document.querySelectorAll('[data-announcement]'), ({ id, dataset }) => ({
    id,
    message: dataset.announcement,
  }));
}

// A notice that appears at the top of the page is announced, since the sitter may be far below.
function patchPage(nextBody) {
  const previousIds = listAnnouncements().map(({ id }) => id);
  patchNode(document.body, nextBody);
  const announcement = listAnnouncements().find(({ id }) => !previousIds.includes(id));
  if (announcement) showToast(announcement.message);
}

/** Returns `{ contactAt, expiresAt }`, in this device's clock, for a page fetched at `contactAt`. */
export function calculatePageTimes(contactAt) {
  return { contactAt, expiresAt: contactAt + document.body.dataset.lifetimeSeconds * 1000 };
}

/**
 * Updates the page from the server and returns its new `pageTimes`, or null after replacing the
 * card by a gate page. Throws when the server cannot be reached.
 */
export async function refreshCard(pageTimes) {
  const { sessionId, version } = document.body.dataset;
  const contactAt = Date.now();
  // The page's own query says whether it lists every entry.
  const entries = new URLSearchParams(location.search).get('entries') ?? '';
  const query = new URLSearchParams({ session: sessionId, entries });
  const response = await sendRequest(`${CARD_PATH}/content?${query}`, {
    headers: { 'If-None-Match': `"${version}"` },
  });

  // The header also tells a card from the page of a proxy or a captive portal.
  const page = response.headers.get('Card-Page');
  if (ACCESS_DENIED_PAGES.includes(page)) {
    await showGatePage(parsePage(response).body);
    return null;
  }
  if (page !== 'card') throw new Error(`GET /content answered ${response.status} without a card`);

  if (response.status === 304) return { ...pageTimes, contactAt };
  patchPage(parsePage(response).body);
  return calculatePageTimes(contactAt);
}
