/* Added to the standalone documents: the emergency sheet and the full guide. */
.paper .column {
  max-width: 760px;
}
.paper .page-header {
  align-items: baseline;
  justify-content: space-between;
}
.paper .emergency-number {
  border: 3px solid var(--danger);
  color: var(--danger-text);
  font-size: 1.75rem;
  font-weight: 800;
  text-align: center;
}
.paper .emergency-number a {
  color: inherit;
  text-decoration: none;
}
.paper .address {
  font-size: 1.5rem;
}

@media print {
  .paper .column {
    max-width: none;
  }
  .paper .emergency-number {
    padding: 4px;
  }
  .paper .columns {
    break-inside: avoid;
    column-gap: 16px;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(30%, 1fr));
  }
  .paper .columns > li {
    border: 0;
    padding: 3px 0 !important;
  }
  .paper .contact {
    align-items: flex-start;
  }
  .paper .patient {
    break-inside: avoid;
    gap: 4px;
  }
  .paper .patient .title {
    font-size: 1.15rem;
  }
  .paper .circle.small {
    background: none;
    height: 24px;
    width: 24px;
  }
  /* The type size follows the amount of text. Past the smallest, a sheet takes a second page. */
  html:has(.type-large) {
    font-size: 12.5pt;
  }
  html:has(.type-small) {
    font-size: 8.5pt;
    line-height: 1.25;
  }
}
