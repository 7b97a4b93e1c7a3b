// A gate page is any page that shows no card: PIN, locked, inactive, neutral, error, no signal.
import { listQueuedItems, removeQueuedItem } from './entryQueue.js';
import { deleteOfflineCopy } from './offlineCopy.js';
import { createSmsUrl, describeQueuedItem } from './unsentEntries.js';

/** The pages that mean that this browser has lost, or never had, access to the card. */
export const ACCESS_DENIED_PAGES = ['pin', 'locked', 'inactive'];

// An inactive link accepts nothing more, so the queue moves from storage onto the page.
function moveQueueToPage() {
  const items = listQueuedItems();
  if (items.length === 0) return;
  const textElement = document.getElementById('undelivered-text');
  const text = [textElement.textContent, ...items.map(describeQueuedItem)].join('\n').trim();
  textElement.textContent = text;
  document.getElementById('undelivered-sms').href = createSmsUrl('', text);
  document.getElementById('undelivered').hidden = false;
  items.forEach(({ entry }) => removeQueuedItem(entry.id));
}

export async function initializeGatePage() {
  const { page } = document.body.dataset;
  if (page === 'inactive') moveQueueToPage();
  if (ACCESS_DENIED_PAGES.includes(page)) await deleteOfflineCopy();
}

/** Replaces the card, with everything that it showed, by a gate page's body. */
export async function showGatePage(body) {
  document.body.replaceWith(body);
  scrollTo(0, 0);
  body.querySelector('h1').focus();
  await initializeGatePage();
}
