.has-action-bar {
  padding-bottom: calc(104px + env(safe-area-inset-bottom));
}
.action-bar {
  background: var(--surface);
  box-shadow: 0 -2px 10px #2e3a591a;
  inset: auto 0 0;
  padding-bottom: env(safe-area-inset-bottom);
  position: fixed;
}
.action-bar .row {
  gap: 10px;
  padding: 12px 16px;
}
.action-bar .button {
  flex: 1 1 0;
  font-size: min(1.0625rem, 7vw);
  min-width: fit-content;
  white-space: nowrap;
}
.connection-banner {
  position: sticky;
  top: 0;
  z-index: 1;
}
.connection-banner .column {
  padding: 8px 16px 0;
}
.connection-banner .row,
.toast p {
  background: var(--banner);
  border-radius: 12px;
  color: #fff;
  font-size: min(0.875rem, 6vw);
  gap: 8px;
  justify-content: center;
  padding: 8px 12px;
}
.toast {
  inset: auto 0 calc(72px + env(safe-area-inset-bottom));
  pointer-events: none;
  position: fixed;
}
.toast p {
  border: 1px solid var(--border);
  font-size: 1rem;
  padding: 14px 16px;
  text-align: center;
}

/* The URL fragment opens an overlay, which therefore needs no script and closes with Back. */
.overlay {
  display: none;
  inset: 0;
  overflow-y: auto;
  overscroll-behavior: contain;
  position: fixed;
  z-index: 2;
}
.overlay:target {
  display: flex;
  flex-direction: column;
}
.overlay > .column {
  flex: none;
  padding-bottom: calc(16px + env(safe-area-inset-bottom));
  width: 100%;
}
.emergency-view {
  background: var(--emergency-page);
}
body:has(.emergency-view:target) .page {
  visibility: hidden;
}
.call-emergency {
  border-radius: 20px;
  font-size: 1.5rem;
  font-weight: 800;
  min-height: 72px;
}
.call-emergency .icon {
  height: 28px;
  width: 28px;
}
.emergency-view .callout {
  font-size: 1.0625rem;
}
.emergency-view .address {
  font-size: min(1.75rem, 12vw);
}
.emergency-view .cross-streets {
  color: inherit;
  font-size: 1rem;
}
