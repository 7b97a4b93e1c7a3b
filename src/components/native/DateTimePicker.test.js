import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderThemed } from '../../../dev/testing/renderThemed';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// How a user operates each platform's picker.
const picker = Platform.select({
  ios: {
    getOptions: () => SystemPicker.mock.lastCall[0],
    chooseDate(date) {
      fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    chooseDate(date) {
      // The loop also visits the time dialog that the date dialog opens.
      for (const [options] of DateTimePickerAndroid.open.mock.calls) {
        options.onValueChange({}, date);
      }
    },
    cancel: () => picker.getOptions().onDismiss(),
  },
});

function renderPicker(props) {
  jest.clearAllMocks();
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderThemed(<DateTimePicker title="When?" timeZone="Asia/Tokyo" {...callbacks} {...props} />);
  return callbacks;
}

test('a calendar date opens on that day in the zone of the device', () => {
  renderPicker({ mode: 'date', value: '2023-03-01' });

  expect(picker.getOptions().value).toEqual(new Date(2023, 2, 1));
  expect(picker.getOptions().timeZoneName).toBeUndefined();
});

test('a calendar date is confirmed as the day that was shown', () => {
  const { onConfirm } = renderPicker({ mode: 'date', value: null });
  picker.chooseDate(new Date(2023, 2, 1, 23, 59));

  expect(onConfirm.mock.calls).toEqual([['2023-03-01']]);
});

test('a date and time is chosen in the given zone, and confirmed once', () => {
  const date = new Date('2027-01-12T03:30:00Z');
  const { onConfirm } = renderPicker({ mode: 'datetime', value: new Date(0) });
  picker.chooseDate(date);

  expect(picker.getOptions().timeZoneName).toBe('Asia/Tokyo');
  expect(onConfirm.mock.calls).toEqual([[date]]);
});

test('cancelling confirms nothing', () => {
  const { onConfirm, onCancel } = renderPicker({ mode: 'time', value: new Date(0) });
  picker.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
