export const DURATION_HOURS = [4, 8, 12, 24];
export const PIN_LENGTH = { minimum: 4, maximum: 6 };

/** How long a link should outlast the parent's expected return. */
export const RETURN_MARGIN_HOURS = 2;
export const EXPIRY_REMINDER_MINUTES = 30;

export const POLL_INTERVAL_MS = 3000;
export const IDLE_POLL_INTERVAL_MS = 30_000;

export const ENTRY_TYPES = {
  meal: { label: 'Meal', icon: 'restaurant' },
  nap: { label: 'Nap', icon: 'bedtime' },
  diaper: { label: 'Diaper', icon: 'baby-changing-station' },
  medication: { label: 'Medicine', icon: 'medication' },
  note: { label: 'Note', icon: 'chat-bubble' },
  incident: { label: 'Incident', icon: 'warning' },
};

export const DOSE_FLAG_LABELS = { early: 'Given early', excess: 'Over the 24-hour limit' };
