.button,
.chip {
  align-items: center;
  border: 0;
  border-radius: 26px;
  cursor: pointer;
  display: flex;
  font-weight: 700;
  gap: 8px;
  justify-content: center;
  text-align: center;
  text-decoration: none;
}
.button {
  background: var(--primary);
  color: #fff;
  font-size: 1.0625rem;
  min-height: 52px;
  padding: 8px 16px;
}
.button.danger {
  background: var(--danger);
}
.chip {
  background: var(--surface);
  color: var(--text);
  font-size: 0.9375rem;
  min-height: 44px;
  min-width: 44px;
  padding: 4px 16px;
}
.chip.tinted {
  background: var(--tint);
  color: var(--accent);
}
.text-button {
  background: none;
  border: 0;
  color: var(--link);
  cursor: pointer;
  font-size: 0.875rem;
  font-weight: 700;
  min-height: 44px;
  min-width: 44px;
  padding: 0 4px;
}
.circle {
  background: var(--tint);
  border-radius: 50%;
  color: var(--accent);
  display: grid;
  flex: none;
  height: 44px;
  place-items: center;
  width: 44px;
}
.circle.small {
  height: 36px;
  width: 36px;
}
.circle.small .icon {
  height: 18px;
  width: 18px;
}
.circle.plain {
  background: var(--surface);
  color: var(--text);
}
a:active,
button:active,
summary:active,
.choice:active {
  opacity: 0.7;
}
button:disabled {
  cursor: default;
  opacity: 0.6;
}
.label {
  display: block;
  font-size: 0.875rem;
  font-weight: 700;
  margin-bottom: 6px;
  padding: 0;
}
.field {
  background: var(--field);
  border: 1px solid var(--border);
  border-radius: 12px;
  display: block;
  min-height: 48px;
  padding: 12px;
  resize: none;
  width: 100%;
}
.field:focus-visible {
  outline-offset: -1px;
  outline-width: 2px;
}
/* The two gradients draw the arrow. */
select.field {
  appearance: none;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(-45deg, transparent 50%, currentColor 50%);
  background-position:
    right 18px center,
    right 12px center;
  background-repeat: no-repeat;
  background-size: 6px 6px;
  padding-right: 28px;
}
.field[aria-invalid='true'] {
  border: 2px solid var(--danger-text);
  outline-color: var(--danger-text);
}
.error {
  color: var(--danger-text);
  font-weight: 600;
}

/* A choice is a native radio button or checkbox, stretched invisibly over its own face. */
.choice {
  display: grid;
  position: relative;
}
.choice input {
  cursor: pointer;
  height: 100%;
  opacity: 0;
  position: absolute;
  width: 100%;
}
.choice .chip {
  border: 1px solid var(--border);
}
.choice :checked + * {
  background: var(--tone);
  border-color: var(--tone);
  color: #fff;
}
.choice :focus-visible + * {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
@media (forced-colors: active) {
  .button,
  .chip,
  .tile,
  .panel {
    border: 1px solid;
  }
  .choice input {
    height: auto;
    opacity: 1;
    width: auto;
  }
}
