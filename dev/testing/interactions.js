import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this accessible `name`, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the input labelled `label`, then replaces its text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
