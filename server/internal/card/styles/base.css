/* Text is sized in rem and spacing in px, so that large text gets the width that it needs. */
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  background: var(--page);
  color: var(--text);
  font:
    500 100%/1.4 ui-rounded,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  scroll-padding: 16px 0 104px;
  -webkit-text-size-adjust: 100%;
}
body::before {
  background: var(--background);
  content: '';
  inset: 0;
  position: fixed;
  z-index: -1;
}
h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.2;
}
h1 {
  font-size: min(1.75rem, 13vw);
}
h2,
.title {
  font-size: 1.3125rem;
}
h3 {
  font-size: 1rem;
}
strong {
  font-weight: 700;
}
ul {
  list-style: none;
  padding: 0;
}
a {
  color: var(--link);
}
fieldset {
  border: 0;
  padding: 0;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}
[tabindex='-1']:focus {
  outline: 0;
}
[hidden] {
  display: none !important;
}
.icon {
  fill: currentColor;
  flex: none;
  height: 22px;
  width: 22px;
}
.column {
  margin: 0 auto;
  max-width: 600px;
  padding: 16px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.stack:empty,
.error:empty {
  display: none;
}
.row {
  align-items: center;
  display: flex;
  gap: 12px;
}
.grow {
  flex: 1;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.lines {
  white-space: pre-wrap;
}
.secondary {
  color: var(--secondary-text);
  display: block;
  font-size: 0.875rem;
}
.visually-hidden {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  width: 1px;
}

html:not(.has-script) .needs-script,
.has-script .without-script,
html:not(.is-offline) .when-offline {
  display: none;
}

/* The script hides the zone when the viewer's is the family's. Without a script it stays. */
.zone {
  display: none;
}
.is-other-zone .zone {
  display: inline;
}
@media (scripting: none) {
  .zone {
    display: inline;
  }
}
