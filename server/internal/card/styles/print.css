@page {
  margin: 12mm;
}
@media print {
  html {
    background: none;
    font-size: 10.5pt;
  }
  body::before,
  .overlay:target,
  .action-bar,
  .toast,
  .screen-only,
  .contact .circle,
  .secret {
    display: none !important;
  }
  .page {
    visibility: visible !important;
  }
  .column {
    max-width: none;
    /* A border on the very edge of the page area is cut off. */
    padding: 2px;
  }
  /* Block layout breaks across pages more reliably than flex layout. */
  main.stack,
  .panel.stack {
    container-type: normal;
    display: block;
  }
  main.stack > * + *,
  .panel.stack > * + * {
    margin-top: 8px;
  }
  .panel {
    border: 1px solid var(--border);
    border-radius: 12px;
    box-decoration-break: clone;
    box-shadow: none;
    padding: 10px 12px;
  }
  .emergency-block {
    border: 2px solid var(--danger);
  }
  .emergency-block .chip {
    background: none;
    color: var(--danger-text);
    font-size: 1.3rem;
  }
  .callout {
    border: 1px solid;
    padding: 5px 8px;
  }
  .callout:not(.stack) > p + p {
    margin-top: 2px;
  }
  .list > * {
    padding: 4px 0;
  }
  .contact {
    min-height: 0;
  }
  .secondary {
    font-size: 0.95rem;
  }
  /* A section stays with its name where it fits one page. */
  .section,
  .list > *,
  .callout {
    break-inside: avoid;
  }
  h2,
  header {
    break-after: avoid;
  }
  .zone {
    display: inline;
  }
}
