import { findUnsharedSubject, getLinkStatus, getLinkTitle, listExpiryReminders } from './shareLink';

const now = new Date('2027-10-03T18:00:00Z');
const leo = { id: 'leo', name: 'Leo', createdAt: '2027-09-01T00:00:00Z' };
const guide = { children: [leo], pets: [], sitters: [{ id: 'maya', name: 'Maya' }] };
const link = {
  id: 'link',
  status: 'active',
  childIds: ['leo'],
  petIds: [],
  sitterId: null,
  liveSessionId: 'session',
  createdAt: '2027-10-03T16:00:00Z',
  expiresAt: '2027-10-03T20:00:00Z',
};

test.each([
  [{}, 'active'],
  [{ expiresAt: null }, 'active'],
  [{ expiresAt: now.toISOString() }, 'expired'],
  [{ expiresAt: now.toISOString(), status: 'revoked' }, 'revoked'],
])('a cached link with %j is %s', (overrides, expected) => {
  expect(getLinkStatus({ ...link, ...overrides }, now)).toBe(expected);
});

test.each([
  [{ sitterId: 'maya' }, 'Maya’s link'],
  [{}, 'Link for Leo'],
  [{ childIds: [] }, 'House link'],
])('a link with %j is titled %s', (overrides, expected) => {
  expect(getLinkTitle({ ...link, ...overrides }, guide)).toBe(expected);
});

describe('expiry reminders', () => {
  test('fire 30 minutes before the expiry', () => {
    expect(listExpiryReminders([link], guide)).toMatchObject([
      { id: 'link', date: new Date('2027-10-03T19:30:00Z') },
    ]);
  });

  test.each([{ expiresAt: null }, { status: 'revoked' }, { liveSessionId: null }])(
    'skip a link with %j',
    (overrides) => {
      expect(listExpiryReminders([{ ...link, ...overrides }], guide)).toEqual([]);
    },
  );
});

describe('findUnsharedSubject', () => {
  const mia = { id: 'mia', name: 'Mia', createdAt: '2027-10-03T17:00:00Z' };

  function findSubject({ child = mia, linkOverrides, answeredIds = [] }) {
    return findUnsharedSubject({
      guide: { ...guide, children: [leo, child] },
      links: [{ ...link, ...linkOverrides }],
      answeredIds,
      now,
    });
  }

  test('finds a child that is newer than an active link', () => {
    expect(findSubject({})).toEqual({
      subject: { record: mia, idsField: 'childIds' },
      links: [link],
    });
  });

  test.each([
    ['was left out when the link was created', { child: { ...mia, createdAt: leo.createdAt } }],
    ['is not synced yet', { child: { id: 'mia', name: 'Mia' } }],
    ['was already asked about', { answeredIds: ['mia'] }],
    ['is on the link', { linkOverrides: { childIds: ['leo', 'mia'] } }],
    ['is missing only from a revoked link', { linkOverrides: { status: 'revoked' } }],
  ])('ignores a child that %s', (description, options) => {
    expect(findSubject(options)).toBeNull();
  });
});
