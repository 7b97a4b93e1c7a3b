import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { subMinutes } from 'date-fns/subMinutes';

import { EXPIRY_REMINDER_MINUTES } from '../constants/sharing';
import { joinNames } from './text';
import { formatCountdown, formatTimestamp } from './time';

/** A cached link can have expired since the server reported it as active. */
export function getLinkStatus(link, now) {
  const hasExpired = link.expiresAt !== null && !isBefore(now, link.expiresAt);
  return link.status === 'active' && hasExpired ? 'expired' : link.status;
}

export function isLinkActive(link, now) {
  return getLinkStatus(link, now) === 'active';
}

export function isLinkLocked(link, now) {
  return link.lockedUntil !== null && isBefore(now, link.lockedUntil);
}

/** Returns the guide's children and pets, each with the link field that lists its id. */
export function listSubjects(guide) {
  return [
    ...guide.children.map((record) => ({ record, idsField: 'childIds' })),
    ...guide.pets.map((record) => ({ record, idsField: 'petIds' })),
  ];
}

/** `selection` is a link or the composer's values. */
export function isSubjectIncluded(subject, selection) {
  return selection[subject.idsField].includes(subject.record.id);
}

export function getIncludedNames(selection, guide) {
  return listSubjects(guide)
    .filter((subject) => isSubjectIncluded(subject, selection))
    .map((subject) => subject.record.name);
}

export function getExcludedNames(selection, guide) {
  return listSubjects(guide)
    .filter((subject) => !isSubjectIncluded(subject, selection))
    .map((subject) => subject.record.name);
}

export function findSitter(guide, sitterId) {
  return guide.sitters.find((sitter) => sitter.id === sitterId);
}

/** Returns "Maya’s link", "Link for Leo and Ava" or "House link". */
export function getLinkTitle(link, guide) {
  const sitter = findSitter(guide, link.sitterId);
  if (sitter) {
    return `${sitter.name}’s link`;
  }
  const names = getIncludedNames(link, guide);
  return names.length > 0 ? `Link for ${joinNames(names)}` : 'House link';
}

export function describeTimeLeft(link, timeContext) {
  return link.expiresAt ? formatCountdown(link.expiresAt, timeContext) : 'Permanent';
}

export function describeLastOpen(link, timeContext) {
  return link.lastOpenedAt
    ? `Opened ${formatTimestamp(link.lastOpenedAt, timeContext)}`
    : 'Not opened yet';
}

/** Names no child: a message can be read on a lock screen, or sent to the wrong number. */
export function createShareMessage(link, sitter) {
  const greeting = sitter ? `Hi ${sitter.name}!` : 'Hi!';
  const pinNotice = link.hasPin ? ' I’ll give you the PIN separately.' : '';
  return `${greeting} Here’s everything you need while I’m out.${pinNotice}\n${link.url}`;
}

/** Returns one reminder for each temporary link with a live session. */
export function listExpiryReminders(links, guide) {
  return links
    .filter((link) => link.status === 'active' && link.expiresAt && link.liveSessionId)
    .map((link) => ({
      id: link.id,
      date: subMinutes(link.expiresAt, EXPIRY_REMINDER_MINUTES),
      title: `${getLinkTitle(link, guide)} ends in ${EXPIRY_REMINDER_MINUTES} minutes`,
      body: 'Running late? Open Backsoon to keep it working.',
    }));
}

/** Returns the ids in `selection` that the server has not confirmed, and so have no `createdAt`. */
export function getUnsyncedSubjectIds(selection, guide) {
  return listSubjects(guide)
    .filter((subject) => !subject.record.createdAt && isSubjectIncluded(subject, selection))
    .map((subject) => subject.record.id);
}

/**
 * Returns the first synced child or pet that is missing from active links, with those links, or
 * null. A link counts if it is older than the record, or if `deferredIdsByLinkId` lists the record.
 */
export function findUnsharedSubject({ guide, links, answeredIds, deferredIdsByLinkId = {}, now }) {
  const activeLinks = links.filter((link) => isLinkActive(link, now));
  const isNewToLink = (record, link) =>
    isAfter(record.createdAt, link.createdAt) || deferredIdsByLinkId[link.id]?.includes(record.id);
  const candidates = listSubjects(guide)
    .filter(({ record }) => record.createdAt && !answeredIds.includes(record.id))
    .map((subject) => ({
      subject,
      links: activeLinks.filter(
        (link) => isNewToLink(subject.record, link) && !isSubjectIncluded(subject, link),
      ),
    }));
  return candidates.find((candidate) => candidate.links.length > 0) ?? null;
}
