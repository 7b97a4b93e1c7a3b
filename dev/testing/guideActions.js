import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function openSection(title) {
  return pressButton(new RegExp(`^${title}, \\d+%`));
}

/** Types into each input, keyed by its label. */
export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
