import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { renderThemed } from '../../dev/testing/renderThemed';
import {
  Button,
  CheckRow,
  Chip,
  CodeField,
  ListRow,
  PickerField,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '.';

const DURATION_OPTIONS = [
  { value: 4, label: '4 h', accessibilityLabel: '4 hours' },
  { value: null, label: 'Permanent' },
];

test.each([
  ['a button', <Button key="button" label="Go" />],
  ['a compact button', <Button key="compact" label="Go" isCompact />],
  ['a text button', <Button key="text" label="Go" variant="text" />],
  ['a chip', <Chip key="chip" label="Go" />],
  ['a list row', <ListRow key="row" title="Go" onPress={jest.fn()} />],
])('%s is at least 44 points high and can grow with its text', (_, control) => {
  renderThemed(control);

  const { minHeight, height } = StyleSheet.flatten(screen.getByRole('button').props.style);
  expect(minHeight).toBeGreaterThanOrEqual(44);
  expect(height).toBeUndefined();
});

test('a button label scales without a limit and wraps', () => {
  renderThemed(<Button label="Subscribe for $29.99 a year" />);

  const { maxFontSizeMultiplier, numberOfLines } = screen.getByText(/Subscribe/).props;
  expect([maxFontSizeMultiplier, numberOfLines]).toEqual([undefined, undefined]);
});

test('a loading button reports that it is busy', () => {
  renderThemed(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('a check row reports its state and toggles', () => {
  const handleChange = jest.fn();
  renderThemed(<CheckRow title="Home" isChecked onChange={handleChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Home', checked: true }));

  expect(handleChange).toHaveBeenCalledWith(false);
});

test('a segmented control exposes its options as radios', () => {
  const handleChange = jest.fn();
  renderThemed(<SegmentedControl options={DURATION_OPTIONS} value={4} onChange={handleChange} />);

  expect(screen.getByRole('radio', { name: '4 hours' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Permanent' }));

  expect(handleChange).toHaveBeenCalledWith(null);
});

test('a field announces its error with its label', () => {
  renderThemed(<TextField label="Phone" error="That looks short." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Phone: That looks short.',
  );
});

test('a secret field is masked until revealed', () => {
  renderThemed(<TextField label="Password" isSecret />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show Password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  ['48 21', '4821'],
  ['0042', '0042'],
  ['482199', '4821'],
])('a four-digit code field reads %p as %p', (typedText, expectedCode) => {
  const handleChange = jest.fn();
  renderThemed(<CodeField label="PIN" length={4} onChange={handleChange} />);

  fireEvent.changeText(screen.getByLabelText('PIN'), typedText);

  expect(handleChange).toHaveBeenCalledWith(expectedCode);
});

test('a code field’s input is not fully transparent, which would hide it from TalkBack', () => {
  renderThemed(<CodeField label="PIN" />);

  expect(StyleSheet.flatten(screen.getByLabelText('PIN').props.style).opacity).toBeGreaterThan(0);
});

test('a switch passes its title to the native view as its label', () => {
  renderThemed(<SwitchRow title="Require a PIN" />);

  expect(screen.getByLabelText('Require a PIN')).toHaveProp('accessibilityLabel', 'Require a PIN');
});

test('opening a picker closes the keyboard', () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  renderThemed(<PickerField label="Back at" onPress={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Back at' }));

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
