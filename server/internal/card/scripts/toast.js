const TOAST_DURATION_MS = 5000;

let hideTimeoutId;

export function showToast(message) {
  const region = document.getElementById('toast');
  const paragraph = document.createElement('p');
  paragraph.textContent = message;
  region.replaceChildren(paragraph);
  clearTimeout(hideTimeoutId);
  hideTimeoutId = setTimeout(() => region.replaceChildren(), TOAST_DURATION_MS);
}
