// CSS opens an overlay when the URL fragment names it. This module adds what CSS cannot: an inert
// background, focus handling, Escape, and closing without a new history entry.

// The link that opened the current overlay; null when the page was loaded with it open.
let openingLink = null;
// False again once Back is under way, so that a second tap on Close does not leave the page.
let canGoBack = false;

function getOpenOverlay() {
  return document.querySelector('.overlay:target');
}

function updateFocus() {
  const overlay = getOpenOverlay();
  document.getElementById('page')?.toggleAttribute('inert', overlay !== null);
  if (overlay) {
    overlay.focus();
  } else {
    openingLink?.focus({ preventScroll: true });
    openingLink = null;
    canGoBack = false;
  }
}

export function closeOverlay() {
  if (canGoBack) history.back();
  else location.replace('#close');
  canGoBack = false;
}

function handleClick(event) {
  const link = event.target.closest('a[href^="#"]');
  if (!link) return;
  if (link.hash === '#close') {
    event.preventDefault();
    closeOverlay();
  } else if (getOpenOverlay()) {
    // One overlay replaces the other, so that a single step back returns to the card.
    event.preventDefault();
    location.replace(link.hash);
  } else if (document.querySelector(`.overlay${link.hash}`)) {
    openingLink = link;
    canGoBack = true;
  }
}

export function initializeOverlays() {
  document.addEventListener('click', handleClick);
  document.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape' && getOpenOverlay()) closeOverlay();
  });
  addEventListener('hashchange', updateFocus);
  updateFocus();
}
