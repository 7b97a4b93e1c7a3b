import { listQueuedItems, removeQueuedItem } from './entryQueue.js';
import { formatTime } from './time.js';

export function createSmsUrl(number, text) {
  // `?&body=` is the one form that both iOS and Android read.
  return `sms:${number}?&body=${encodeURIComponent(text)}`;
}

export function describeQueuedItem({ entry, label, timeText }) {
  return [`${timeText}, ${label}`, entry.text].filter(Boolean).join(': ');
}

function createRow(item) {
  const row = document.getElementById('unsent-entry').content.firstElementChild.cloneNode(true);
  const getSlot = (name) => row.querySelector(`[data-slot="${name}"]`);
  getSlot('label').textContent = item.label;
  getSlot('time').textContent = formatTime(item.entry.occurredAt);
  getSlot('text').textContent = item.entry.text;
  getSlot('refusal').textContent = item.refusal ?? '';
  getSlot('incident').hidden = !item.isIncident;
  getSlot('sms').href = createSmsUrl(getSlot('sms').dataset.number, describeQueuedItem(item));
  getSlot('discard').hidden = !item.refusal;
  getSlot('discard').addEventListener('click', () => {
    removeQueuedItem(item.entry.id);
    renderUnsentEntries();
  });
  return row;
}

// The server cannot count a dose that it has not received, so the page warns about those itself.
function renderUnsentDoses(items) {
  for (const notice of document.querySelectorAll('[data-unsent-dose]')) {
    const times = items
      .filter(
        ({ entry }) => `${entry.childIds[0]}:${entry.medicineId}` === notice.dataset.unsentDose,
      )
      .map(({ entry }) => formatTime(entry.occurredAt));
    notice.hidden = times.length === 0;
    notice.querySelector('[data-slot="time"]').textContent = times.join(' and ');
  }
}

export function renderUnsentEntries() {
  const section = document.getElementById('unsent');
  // A gate page may have replaced the card.
  if (!section) return;
  const items = listQueuedItems();
  renderUnsentDoses(items);

  // Rebuilding an unchanged list on every sync would drop the focus inside it.
  const renderedKey = items.map(({ entry, refusal }) => entry.id + refusal).join();
  if (section.dataset.renderedKey === renderedKey) return;
  section.dataset.renderedKey = renderedKey;
  section.hidden = items.length === 0;
  section.querySelector('ul').replaceChildren(...items.map(createRow));
}
