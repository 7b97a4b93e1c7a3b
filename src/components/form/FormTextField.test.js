import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import { z } from 'zod';

import { renderThemed } from '../../../dev/testing/renderThemed';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Button } from '../Button';
import { FormTextField } from './FormTextField';

const SCHEMA = z.object({ first: z.string(), second: z.string().min(1, 'Fill this in.') });

function TestForm({ onSecondFieldRender }) {
  const form = useValidatedForm(SCHEMA, { first: '', second: '' });
  return (
    <>
      <FormTextField form={form} name="first" label="First" nextName="second" allowsNone />
      <Profiler id="second" onRender={onSecondFieldRender}>
        <FormTextField form={form} name="second" label="Second" />
      </Profiler>
      <Button label="Save" onPress={form.handleSubmit(() => {})} />
    </>
  );
}

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

beforeEach(() => jest.clearAllMocks());

test('typing in one field does not re-render another', async () => {
  const onSecondFieldRender = jest.fn();
  renderThemed(<TestForm onSecondFieldRender={onSecondFieldRender} />);
  onSecondFieldRender.mockClear();

  fireEvent.changeText(screen.getByLabelText('First'), 'Leo');

  expect(await screen.findByDisplayValue('Leo')).toBeOnTheScreen();
  expect(onSecondFieldRender).not.toHaveBeenCalled();
});

test('the return key focuses the next field', async () => {
  renderThemed(<TestForm />);

  fireEvent(screen.getByLabelText('First'), 'submitEditing');

  await waitFor(() => expect(getFocusedLabel()).toBe('Second'));
});

test('submitting focuses the first invalid field', async () => {
  renderThemed(<TestForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getFocusedLabel()).toBe('Second'));
});

test('an error is announced with its label', async () => {
  renderThemed(<TestForm />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Fill this in.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Second: Fill this in.');
});

test('"None" fills an empty field', async () => {
  renderThemed(<TestForm />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'None for First' }));

  expect(await screen.findByDisplayValue('None')).toBeOnTheScreen();
});

test('"None" is not offered over typed text', async () => {
  renderThemed(<TestForm />);

  fireEvent.changeText(screen.getByLabelText('First'), 'Peanuts');

  await screen.findByDisplayValue('Peanuts');
  expect(screen.queryByRole('checkbox')).toBeNull();
});
