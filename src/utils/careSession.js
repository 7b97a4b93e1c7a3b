import { getEntryTitle } from './logEntry';
import { formatCount, isBlank, isNone, joinNames } from './text';
import { formatDateRange, formatDuration, formatTimeAgo, formatTimestamp, isToday } from './time';

export function getSitterName(session) {
  return session.sitterName || 'Your sitter';
}

export function getSubjectNames(session) {
  return joinNames(session.subjects.map((subject) => subject.name));
}

/** A session starts when its link is created, which can be long before the sitter arrives. */
export function getArrivalTime(session) {
  return session.checkedInAt ?? session.openedAt;
}

/** Returns "Maya is with Leo and Ava" once the card has been opened. */
export function getLiveHeadline(session) {
  if (!getArrivalTime(session)) {
    return `Waiting for ${session.sitterName || 'your sitter'}`;
  }
  const names = getSubjectNames(session);
  return `${getSitterName(session)} ${names ? `is with ${names}` : 'has the card'}`;
}

export function describePresence(session, timeContext) {
  if (session.checkedInAt) {
    return `Here since ${formatTimestamp(session.checkedInAt, timeContext)}`;
  }
  return session.openedAt
    ? `Opened the card ${formatTimestamp(session.openedAt, timeContext)}`
    : 'Hasn’t opened the card yet';
}

export function describeLatestActivity(session, timeContext) {
  const { lastEntry } = session;
  return lastEntry && !lastEntry.retractedAt
    ? `${getEntryTitle(lastEntry)} · ${formatTimeAgo(lastEntry.occurredAt, timeContext)}`
    : describePresence(session, timeContext);
}

/** Returns `{ isConfirmed, message }`, or null before the first open and without children. */
export function getAllergyConfirmation(session, children, timeContext) {
  const subjectIds = session.subjects.map((subject) => subject.id);
  const sessionChildren = children.filter((child) => subjectIds.includes(child.id));
  if (sessionChildren.length === 0 || !getArrivalTime(session)) {
    return null;
  }
  const allergicNames = sessionChildren
    .filter((child) => !isBlank(child.allergies) && !isNone(child.allergies))
    .map((child) => child.name);
  // `children` have today's allergies, which an ended session may not have shown.
  const canName = session.state === 'live' && allergicNames.length > 0;
  const allergies = `${canName ? `${joinNames(allergicNames)}’s` : 'the'} allergies`;

  const confirmedAt = session.allergiesConfirmedAt;
  if (!confirmedAt) {
    const message =
      session.state === 'live'
        ? `Hasn’t confirmed ${allergies} yet`
        : `Didn’t confirm ${allergies}`;
    return { isConfirmed: false, message };
  }
  const preposition = isToday(confirmedAt, timeContext) ? 'at ' : '';
  const timestamp = formatTimestamp(confirmedAt, timeContext);
  return { isConfirmed: true, message: `Read ${allergies} ${preposition}${timestamp}` };
}

/** Returns "Sat, Jan 9 · 3 h 15 min · 7 entries", with both dates across midnight. */
export function describePastSession(session, timeContext) {
  const start = getArrivalTime(session) ?? session.startedAt;
  const dateRange = formatDateRange(start, session.endedAt, timeContext);
  if (!getArrivalTime(session) && session.workedMinutes === 0 && session.entryCount === 0) {
    return `${dateRange} · Never opened`;
  }
  const entryCount = formatCount(session.entryCount, 'entry', 'entries');
  return `${dateRange} · ${formatDuration(session.workedMinutes)} · ${entryCount}`;
}
