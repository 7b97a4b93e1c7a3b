import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton, PickerField, Row } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { formatCalendarDate } from '../../../utils/time';

/** An optional YYYY-MM-DD date, no later than today, chosen in the platform's picker. */
export function DateField({ form, name, label }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  // The picker's upper limit while it is open, otherwise null.
  const [maximumDate, setMaximumDate] = useState(null);

  function confirmDate(calendarDate) {
    setMaximumDate(null);
    field.onChange(calendarDate);
  }

  return (
    <Row gap={0} style={styles.row}>
      <View style={styles.picker}>
        <PickerField
          label={label}
          value={field.value && formatCalendarDate(field.value)}
          placeholder="Choose a date"
          icon="calendar-today"
          error={fieldState.error?.message}
          onPress={() => setMaximumDate(new Date())}
        />
      </View>
      {field.value ? (
        <IconButton
          variant="plain"
          icon="close"
          aria-label={`Clear ${label}`}
          onPress={() => field.onChange(null)}
        />
      ) : null}
      {maximumDate ? (
        <DateTimePicker
          title={label}
          mode="date"
          value={field.value}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setMaximumDate(null)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  picker: { flex: 1 },
});
