import { createEntryId, saveQueuedItem } from './entryQueue.js';
import { closeOverlay } from './overlays.js';
import { requestSync } from './sync.js';
import { formatTime } from './time.js';
import { showToast } from './toast.js';
import { renderUnsentEntries } from './unsentEntries.js';

const MINUTE_MS = 60_000;
const LABEL_UPDATE_INTERVAL_MS = 5000;
// An entry that is sent within this time never shows as unsent.
const UNSENT_NOTICE_DELAY_MS = 1000;
const TYPES_NEEDING_SUBJECT = ['meal', 'nap', 'diaper', 'medication'];

function readChoices(form) {
  const type = form.querySelector('[name="type"]:checked');
  const medicine =
    type?.value === 'medication' ? form.querySelector('[name="medicine"]:checked') : null;
  const dose = medicine?.dataset.medicineId ? medicine : null;
  // A listed medicine names its child, and the form hides the other subjects.
  const subjects = dose ? [] : [...form.querySelectorAll('.subject-options :checked')];
  const occurredAt = new Date(Date.now() - form.elements.minutesAgo.value * MINUTE_MS);
  return { type, medicine, dose, subjects, occurredAt, text: form.elements.text.value.trim() };
}

// Checked here because the queue accepts entries while the server is out of reach.
function findProblem(form, { type, medicine, dose, subjects, text }) {
  const maximumLength = Number(form.dataset.maximumTextLength);
  if (type.value === 'medication' && !medicine && form.elements.medicine) {
    return 'Choose the medicine.';
  }
  const needsSubject = TYPES_NEEDING_SUBJECT.includes(type.value) && !dose;
  if (needsSubject && subjects.length === 0 && form.querySelector('.subject-options')) {
    return 'Choose who this is about.';
  }
  if ([...text].length > maximumLength) return `Keep the note to ${maximumLength} characters.`;
  return '';
}

function createQueuedItem({ type, dose, subjects, occurredAt, text }) {
  const listIds = (name) =>
    subjects.filter((input) => input.name === name).map(({ value }) => value);
  const details = (dose ? [dose] : subjects).map(({ dataset }) => dataset.label).join(', ');
  return {
    entry: {
      id: createEntryId(),
      sessionId: document.body.dataset.sessionId || undefined,
      type: type.value,
      text,
      childIds: dose ? [dose.dataset.childId] : listIds('childIds'),
      petIds: listIds('petIds'),
      medicineId: dose?.dataset.medicineId,
      occurredAt: occurredAt.toISOString(),
    },
    label: [type.dataset.label, details].filter(Boolean).join(' · '),
    timeText: formatTime(occurredAt),
    isIncident: type.value === 'incident' || dose?.dataset.isRescue === 'true',
  };
}

function updateSubmitLabel(form) {
  const { type, dose, occurredAt } = readChoices(form);
  const isWarned = dose?.closest('.medicine-choice').querySelector('.warning:not([hidden])');
  const action = isWarned ? 'Record anyway' : `Log ${type?.dataset.label.toLowerCase()}`;
  document.getElementById('log-submit').textContent = type
    ? `${action} at ${formatTime(occurredAt)}`
    : 'Log it';
}

function submitEntry(event) {
  const form = event.target;
  const choices = readChoices(form);
  const problem = findProblem(form, choices);
  document.getElementById('log-error').textContent = problem;
  if (problem) {
    event.preventDefault();
    return;
  }

  const item = createQueuedItem(choices);
  // If storage is blocked this throws before preventDefault, and the browser posts the form.
  saveQueuedItem(item);
  event.preventDefault();

  // Clearing `type` makes the form invalid, so that a repeated tap submits nothing.
  form.reset();
  choices.type.checked = false;
  form.elements.text.value = '';
  // An incident's call buttons are at the top of the page.
  if (item.isIncident) location.replace('#page');
  else closeOverlay();
  showToast('Sending…');
  setTimeout(renderUnsentEntries, UNSENT_NOTICE_DELAY_MS);
  requestSync();
}

export function initializeLogForm() {
  const form = document.getElementById('log-form');
  form.addEventListener('submit', submitEntry);
  form.addEventListener('change', () => {
    document.getElementById('log-error').textContent = '';
    updateSubmitLabel(form);
  });
  addEventListener('hashchange', () => {
    if (location.hash !== '#log' || !form.isConnected) return;
    updateSubmitLabel(form);
    // Another caregiver may have given a dose since the last refresh.
    requestSync();
  });
  setInterval(() => form.isConnected && updateSubmitLabel(form), LABEL_UPDATE_INTERVAL_MS);
}
