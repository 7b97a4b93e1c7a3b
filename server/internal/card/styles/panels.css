.panel {
  background: var(--surface);
  border-radius: 20px;
  box-shadow: var(--shadow);
  padding: 16px;
}
.page-header {
  padding: 4px 4px 0;
}
.emergency-block {
  border: 2px solid var(--danger);
  padding: 14px;
}
.emergency-block h2 {
  color: var(--danger-text);
  font-size: 1rem;
  gap: 6px;
}
.emergency-block .heading {
  align-items: center;
  justify-content: space-between;
}
.emergency-block .chip {
  background: var(--danger);
  color: #fff;
}
.title {
  font-weight: 800;
  line-height: 1.25;
}
.callout {
  background: var(--tint);
  border-radius: 12px;
  font-size: 0.9375rem;
  padding: 10px 12px;
}
.callout:not(.stack) > p + p {
  margin-top: 6px;
}
.fact {
  font-weight: 400;
}
.callout.row {
  gap: 8px;
}
.callout.alert {
  background: var(--alert-tint);
  color: var(--alert);
}
.callout.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.callout.neutral {
  background: var(--field);
}
.callout.notice {
  border: 1px solid;
  border-radius: 20px;
  padding: 16px;
}
.callout .wrap > * {
  flex: auto;
}
.list > * {
  padding: 10px 0;
}
.list > * + *,
.list.divided {
  border-top: 1px solid var(--divider);
}
.list:not(.divided) > :first-child {
  padding-top: 0;
}
.list > :last-child {
  padding-bottom: 0;
}
.detail {
  align-items: flex-start;
}
.contact {
  color: inherit;
  min-height: 44px;
  text-decoration: none;
}
/* Moves to the next line whole, rather than breaking between its digits. */
.phone {
  display: inline-block;
}
.avatar {
  font-size: 22px;
  font-weight: 800;
  height: 52px;
  overflow: hidden;
  position: relative;
  width: 52px;
}
.avatar img {
  inset: 0;
  object-fit: cover;
  position: absolute;
}
.secret summary {
  cursor: pointer;
  list-style: none;
  min-height: 44px;
}
summary::-webkit-details-marker,
details[open] .when-masked,
details:not([open]) .when-revealed {
  display: none;
}
.secret .action {
  color: var(--link);
  font-size: 0.875rem;
  font-weight: 700;
}
.secret .revealed {
  align-items: center;
  padding-left: 48px;
}
.secret-value {
  flex: auto;
  font:
    700 1.3125rem/1.3 ui-monospace,
    monospace;
  white-space: pre-wrap;
}
.entry .stack {
  gap: 4px;
}
.medicine,
.patient {
  gap: 8px;
}
.entry .wrap > * {
  flex: auto;
}
.entry-summary {
  align-items: flex-start;
  display: flex;
  flex-wrap: wrap;
}
.entry-summary > p {
  flex-basis: 8rem;
}
.retract summary {
  align-items: center;
  display: flex;
  justify-content: flex-end;
}
.seen {
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  gap: 4px;
}
.check-in label.row {
  min-height: 44px;
}
.check-in [type='checkbox'] {
  accent-color: var(--primary);
  flex: none;
  height: 24px;
  width: 24px;
}
.page-footer {
  align-items: center;
  font-size: 0.875rem;
  text-align: center;
}
.page-footer .wrap {
  justify-content: center;
}

/* Where text is large for the screen, decorative icons give their width to it. */
main,
.overlay {
  container-type: inline-size;
}
@container (max-width: 15rem) {
  .circle.small,
  .circle.decorative,
  .callout > .icon {
    display: none;
  }
  .phone {
    color: var(--link);
    text-decoration: underline;
  }
  .secret .revealed {
    padding-left: 0;
  }
}
