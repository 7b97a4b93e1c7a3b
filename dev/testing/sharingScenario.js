import { randomUUID } from 'node:crypto';

import { seedDemoGuide } from '../seed/seedDemoFamily';
import { getExample } from './createTestApi';
import { renderApp } from './renderApp';

/** The server's clock in every scenario: 6:42 PM in the demo family's time zone. */
export const SERVER_TIME = '2027-01-09T23:42:00Z';

export const UNAVAILABLE_RESPONSE = {
  status: 503,
  body: { code: 'unavailable', message: 'Try again in a moment.', fields: {} },
};

/** Returns the contract's example of `schemaName` with an id of its own. */
export function createExample(schemaName, overrides) {
  return getExample(schemaName, { id: randomUUID(), ...overrides });
}

/** Returns a link and its live session, for Maya and the demo family's first child. */
export async function createLiveLink(guide, linkOverrides) {
  const [{ id: childId, name }] = guide.children;
  const sitterId = guide.sitters[0].id;
  const link = await getExample('ShareLink', {
    childIds: [childId],
    sitterId,
    durationHours: 4,
    expiresAt: '2027-01-10T01:45:00.000Z',
    // Later than the guide's records, which the in-memory API stamps with the real clock.
    createdAt: new Date().toISOString(),
    ...linkOverrides,
  });
  const session = await getExample('CareSession', {
    sitterId,
    subjects: [{ id: childId, kind: 'child', name }],
  });
  return { links: [link], liveSessions: [session] };
}

function createReadHandlers(state) {
  const respond = (getBody) => jest.fn((request) => ({ status: 200, body: getBody(request) }));
  return {
    listShareLinks: respond(() => ({ items: state.links })),
    getLiveStatus: respond(() => ({
      liveSessions: state.liveSessions,
      unacknowledgedIncidents: state.incidents,
      doseStatuses: state.doseStatuses,
      serverTime: SERVER_TIME,
    })),
    listLogEntries: respond(({ query }) => ({
      items: state.entries.filter(
        (entry) => !query.after || new Date(entry.updatedAt) > new Date(query.after),
      ),
    })),
    getCareSession: respond(({ params }) =>
      [...state.liveSessions, ...state.pastSessions].find(({ id }) => id === params.id),
    ),
    listCareSessions: respond(({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + Number(query.limit);
      const nextCursor = end < state.pastSessions.length ? String(end) : null;
      return { items: state.pastSessions.slice(start, end), nextCursor };
    }),
  };
}

/**
 * Renders the app for the demo family. The API's reads answer from the returned `state`, which a
 * test may change; `createState(guide)` supplies its initial values.
 */
export async function renderSharingApp(createState, options = {}) {
  const state = {
    links: [],
    liveSessions: [],
    pastSessions: [],
    entries: [],
    incidents: [],
    doseStatuses: [],
  };
  const app = await renderApp({
    ...options,
    handlers: { ...createReadHandlers(state), ...options.handlers },
    seed: async (parent) => {
      const guide = await seedDemoGuide(parent);
      Object.assign(state, await createState?.(guide, parent));
      return guide;
    },
  });
  return { ...app, guide: app.seedResult, state };
}
