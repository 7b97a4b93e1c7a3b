// Entry point of every page under /c/. The pages work without it; it adds live refresh, the
// entry queue and the offline copy.
import { initializeBackgroundForms } from './backgroundForms.js';
import { initializeCopyButtons } from './clipboard.js';
import { initializeGatePage } from './gatePage.js';
import { initializeLogForm } from './logForm.js';
import { initializeOverlays } from './overlays.js';
import { initializePrintButton } from './printButton.js';
import { startSync } from './sync.js';
import { isViewerInOtherZone } from './time.js';
import { renderUnsentEntries } from './unsentEntries.js';

document.documentElement.classList.add('has-script');
initializeCopyButtons();

if (document.body.dataset.page === 'card') {
  document.documentElement.classList.toggle('is-other-zone', isViewerInOtherZone());
  initializeOverlays();
  initializeLogForm();
  initializeBackgroundForms();
  initializePrintButton();
  renderUnsentEntries();
  startSync();
} else {
  initializeGatePage();
}
