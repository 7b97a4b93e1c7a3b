import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export function openSection(title) {
  return pressButton(new RegExp(`^${title}, \\d+%`));
}

/** Types into each input, keyed by its label. In a dialog with the same label, the input is last. */
export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = (await screen.findAllByLabelText(label)).at(-1);
    await fireEventAsync.changeText(input, text);
  }
}
