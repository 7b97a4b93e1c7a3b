import { screen, userEvent, waitFor } from '@testing-library/react-native';

/** Waits for the control with this accessible `name`, then presses it. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the input labelled `label`, then replaces its text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses Back, and waits until the screen that shows `text` has unmounted. */
export async function leaveScreen(text) {
  await pressControl('Back');
  await waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}
