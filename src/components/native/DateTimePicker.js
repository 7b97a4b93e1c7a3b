import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAppTheme } from '../useAppTheme';
import { PickerDialog } from './PickerDialog';

/**
 * The system's picker, open while it is mounted. In `mode` 'date' the value is a 'YYYY-MM-DD' string
 * that belongs to no zone. In 'time' and 'datetime' it is a Date, shown in `timeZone`.
 */
export function DateTimePicker({ mode, value, timeZone, onConfirm, ...props }) {
  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

  if (mode === 'date') {
    // Parsed, shown and formatted in the device's zone, so the day cannot shift.
    return (
      <Picker
        {...props}
        mode={mode}
        initialDate={value ? parseISO(value) : new Date()}
        onConfirm={(date) => onConfirm(format(date, 'yyyy-MM-dd'))}
      />
    );
  }
  return (
    <Picker
      {...props}
      mode={mode}
      initialDate={value ? new Date(value) : new Date()}
      timeZoneName={timeZone}
      onConfirm={onConfirm}
    />
  );
}

function IosPicker({ title, initialDate, onConfirm, onCancel, ...pickerProps }) {
  const { dark } = useAppTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <PickerDialog title={title} onDone={() => onConfirm(date)} onCancel={onCancel}>
      <SystemPicker
        {...pickerProps}
        value={date}
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

/** Android has one dialog for a date and one for a time, so 'datetime' opens them in turn. */
function AndroidPicker({ title, mode, initialDate, onConfirm, onCancel, ...pickerOptions }) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  const getInitialOptions = useEffectEvent(() => ({ ...pickerOptions, value: initialDate }));

  useEffect(() => {
    let openMode = null;

    function openDialogs([dialogMode, ...remainingModes], options) {
      openMode = dialogMode;
      DateTimePickerAndroid.open({
        ...options,
        mode: dialogMode,
        onDismiss() {
          openMode = null;
          cancelPicker();
        },
        onValueChange(event, date) {
          openMode = null;
          if (remainingModes.length > 0) {
            openDialogs(remainingModes, { ...options, value: date });
          } else {
            confirmDate(date);
          }
        },
      });
    }

    openDialogs(mode === 'datetime' ? ['date', 'time'] : [mode], getInitialOptions());
    return () => {
      if (openMode) {
        DateTimePickerAndroid.dismiss(openMode);
      }
    };
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
