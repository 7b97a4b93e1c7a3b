import { addHours } from 'date-fns/addHours';
import { isBefore } from 'date-fns/isBefore';
import { startOfHour } from 'date-fns/startOfHour';
import { useWatch } from 'react-hook-form';

import { Button, Notice } from '../../../components';
import { isExpiringBeforeReturn, suggestDurationHours } from '../../../utils/linkDuration';
import { applyReturnDate, applyReturnTime, getCalendarDate } from '../../../utils/pickedTime';
import { formatDate, formatDay, formatDayAndTime, formatTime } from '../../../utils/time';
import { InstantField } from '../InstantField';
import { useSelectedExpiry } from './DurationCard';

const DEFAULT_OUTING_HOURS = 4;

function createDurationAction(expectedReturn, now, onChange) {
  const durationHours = suggestDurationHours(expectedReturn, now);
  return {
    label: durationHours === null ? 'Make it permanent' : `Use ${durationHours} h`,
    onPress: () => onChange({ durationHours }),
  };
}

function ReturnWarning({ form, link, expectedReturn, timeContext, onChange }) {
  const expiry = useSelectedExpiry({ form, link, now: timeContext.now });

  if (isBefore(expectedReturn, timeContext.now)) {
    return <Notice icon="warning" message="That time has already passed." isAlert />;
  }
  if (!isExpiringBeforeReturn(expiry, expectedReturn)) {
    return null;
  }
  return (
    <Notice
      icon="warning"
      title="The link ends before you’re back"
      message={`It stops working ${formatDayAndTime(expiry, timeContext)}.`}
      action={!link && createDurationAction(expectedReturn, timeContext.now, onChange)}
      isAlert
    />
  );
}

export function ReturnTimeFields({ form, link, timeContext, onChange }) {
  const expectedReturn = useWatch({ control: form.control, name: 'expectedReturn' });
  const { now, timeZone } = timeContext;
  const initialTime = new Date(expectedReturn ?? startOfHour(addHours(now, DEFAULT_OUTING_HOURS)));
  const changeReturn = (value) => onChange({ expectedReturn: value });

  return (
    <>
      <InstantField
        label="Back by"
        value={expectedReturn && formatTime(expectedReturn, timeContext)}
        placeholder="Choose a time"
        picker={{ mode: 'time', value: initialTime, timeZone }}
        onPick={(time) => changeReturn(applyReturnTime(time, expectedReturn, timeContext))}
      />
      {expectedReturn && (
        <>
          <InstantField
            label="Day you’re back"
            value={describeDay(expectedReturn, timeContext)}
            picker={{ mode: 'date', value: getCalendarDate(expectedReturn, timeZone) }}
            onPick={(date) => changeReturn(applyReturnDate(date, expectedReturn, timeContext))}
          />
          <ReturnWarning
            form={form}
            link={link}
            expectedReturn={expectedReturn}
            onChange={onChange}
            timeContext={timeContext}
          />
          <Button variant="text" label="Remove return time" onPress={() => changeReturn(null)} />
        </>
      )}
    </>
  );
}

/** Returns "Mon, Jan 11 (today)", or the date alone when it has no relative name. */
function describeDay(instant, timeContext) {
  const date = formatDate(instant, timeContext);
  const day = formatDay(instant, timeContext);
  return day === date ? date : `${date} (${day})`;
}
