import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { PickerDialog } from '../../src/components/native/PickerDialog';

// The formats of HTML's date, time and datetime-local inputs.
const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

/** Returns a DateTimePicker whose value is typed into `Input`. */
export function createTextDateTimePicker(Input) {
  return function TextDateTimePicker(props) {
    const { title, mode, value, minimumDate, maximumDate, timeZone, onConfirm, onCancel } = props;
    const isCalendarDate = mode === 'date';
    const options = timeZone && !isCalendarDate ? { in: tz(timeZone) } : {};
    const formatDate = (date) => date && format(date, PATTERNS[mode], options);
    const referenceDate = isCalendarDate ? new Date() : (value ?? new Date());
    const [text, setText] = useState((isCalendarDate && value) || formatDate(referenceDate));

    const date = parse(text, PATTERNS[mode], referenceDate, options);
    // Like Android's time dialog, a time alone has no limits. The other patterns sort as text.
    const [minimum, maximum] = mode === 'time' ? [] : [minimumDate, maximumDate].map(formatDate);
    const isInRange = (!minimum || text >= minimum) && (!maximum || text <= maximum);

    return (
      <PickerDialog
        title={title}
        isValid={isValid(date) && isInRange}
        onDone={() => onConfirm(isCalendarDate ? text : new Date(date.getTime()))}
        onCancel={onCancel}
      >
        <Input {...{ title, mode, text, minimum, maximum }} onChangeText={setText} />
      </PickerDialog>
    );
  };
}
