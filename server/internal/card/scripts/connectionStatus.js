import { formatTime } from './time.js';

/** Shows how old the page is. Pass null for `contactAt` while the server is reachable. */
export function renderConnectionStatus(contactAt) {
  const isOffline = contactAt !== null;
  document.documentElement.classList.toggle('is-offline', isOffline);
  document.querySelector('#connection .column').hidden = !isOffline;
  setLiveText(
    document.getElementById('connection-text'),
    isOffline ? `No signal. Showing the copy from ${formatTime(contactAt)}.` : '',
  );
}

export function renderOfflineCopyStatus(hasCopy) {
  setLiveText(
    document.getElementById('copy-status'),
    hasCopy
      ? 'This browser has an offline copy, without codes.'
      : 'This browser has no offline copy.',
  );
}

// A screen reader repeats a live region's text on every write, also when it is unchanged.
function setLiveText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}
