.sheet-overlay {
  background: #14182a99;
}
.backdrop {
  flex: 1 0 24px;
}
.overlay > .sheet {
  background: var(--surface);
  border-radius: 24px 24px 0 0;
}
.sheet-header {
  gap: 4px;
}
.emergency-shortcut {
  background: var(--alert-tint);
  color: var(--alert);
}
.log-details {
  gap: 12px 10px;
}
.note-field {
  flex: 3 1 12.5rem;
}
.time-field {
  flex: 1 1 8rem;
}
.note-field textarea {
  field-sizing: content;
  max-height: 8rem;
}
.tiles {
  display: grid;
  gap: 10px;
  grid-template-columns: repeat(auto-fit, minmax(max(5.25rem, 28%), 1fr));
}
.tile {
  background: var(--tint);
  border-radius: 16px;
  color: var(--accent);
  display: grid;
  font-weight: 700;
  gap: 4px;
  min-height: 84px;
  padding: 12px 4px;
  place-content: center;
  place-items: center;
}
.tile .icon {
  height: 30px;
  width: 30px;
}
@media (max-height: 640px) {
  .tile {
    gap: 0;
    min-height: 0;
    padding: 6px 4px;
  }
}
.medicine-option {
  border: 1px solid var(--border);
  border-radius: 12px;
  min-height: 44px;
  padding: 10px 12px;
}
.medicine-option .secondary {
  color: inherit;
}
.medicine-options .stack {
  gap: 8px;
}

/* Each step of the form shows only for the choice that needs it. Without :has(), all show. */
form:not(:has([value='medication']:checked)) .for-medication,
form:not(:has([value='incident']:checked)) .for-incident,
form:has([value='medication']:checked):has(.listed-medicine:checked) .subject-options,
.medicine-choice:not(:has(:checked)) .callout {
  display: none;
}
@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-in 0.2s ease-out;
  }
}
@keyframes slide-in {
  from {
    transform: translateY(32px);
  }
}
