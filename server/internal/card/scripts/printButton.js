/** Phone browsers keep printing several menus deep, so the card offers it directly. */
export function initializePrintButton() {
  document.addEventListener('click', ({ target }) => {
    if (target.closest('[data-print]')) window.print();
  });
}
