export function getSectionTile(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}, \\d+%`) });
}

/** Unlike getByLabel, skips the inputs of screens that the current one covers. */
export function getInput(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Fills each input, keyed by its label. */
export async function fillInputs(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getInput(page, label).fill(text);
  }
}
