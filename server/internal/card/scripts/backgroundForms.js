import { getErrorMessage, sendRequest } from './requests.js';
import { requestSync } from './sync.js';
import { showToast } from './toast.js';

async function submitInBackground(form) {
  try {
    const response = await sendRequest(form.action, {
      method: 'POST',
      headers: { Accept: 'application/json' },
      body: new URLSearchParams(new FormData(form)),
    });
    showToast(response.status === 204 ? form.dataset.successMessage : getErrorMessage(response));
  } catch {
    showToast('No signal, so that wasn’t saved. Try again in a moment.');
  }
  requestSync();
}

/** Posts each form that has `data-success-message` without leaving the page. */
export function initializeBackgroundForms() {
  document.addEventListener('submit', (event) => {
    if (!event.target.dataset.successMessage) return;
    event.preventDefault();
    submitInBackground(event.target);
  });
}
