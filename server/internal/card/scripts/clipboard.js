import { showToast } from './toast.js';

// navigator.clipboard is missing on plain HTTP, while execCommand works on every origin.
function copyElementText(element) {
  getSelection().selectAllChildren(element);
  const isCopied = document.execCommand('copy');
  showToast(isCopied ? 'Copied.' : 'Selected. Use your browser’s Copy.');
}

/** A button with `data-copy="<id>"` copies the text of the element with that id. */
export function initializeCopyButtons() {
  document.addEventListener('click', ({ target }) => {
    const button = target.closest('[data-copy]');
    if (button) copyElementText(document.getElementById(button.dataset.copy));
  });
}
