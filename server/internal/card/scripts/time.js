const CLOCK_FORMAT = { hour: 'numeric', minute: '2-digit' };
const DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' };

function formatInFamilyZone(time, options) {
  const { timeZone } = document.body.dataset;
  return new Date(time).toLocaleString('en-US', { ...options, timeZone });
}

export function isViewerInOtherZone() {
  const now = new Date();
  const options = { ...DATE_FORMAT, ...CLOCK_FORMAT };
  return formatInFamilyZone(now, options) !== now.toLocaleString('en-US', options);
}

/** Formats like the server: with the date unless it is today, and the zone if it is another. */
export function formatTime(time) {
  const isToday =
    formatInFamilyZone(time, DATE_FORMAT) === formatInFamilyZone(Date.now(), DATE_FORMAT);
  return formatInFamilyZone(time, {
    ...CLOCK_FORMAT,
    ...(isToday ? {} : DATE_FORMAT),
    timeZoneName: isViewerInOtherZone() ? 'short' : undefined,
  });
}
