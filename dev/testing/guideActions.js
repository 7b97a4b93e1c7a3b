import { fillField, pressControl } from './interactions';

export function openSection(title) {
  return pressControl(new RegExp(`^${title}, \\d+%`));
}

/** Fills each input, keyed by its label. */
export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}
