const { DEMO_COLLECTIONS, DEMO_SINGLETONS } = require('./demoFamily');

const MINUTE_MS = 60_000;

/** Fills the account's guide with the demo family and returns the stored guide. */
async function seedDemoGuide(parent) {
  for (const [path, record] of Object.entries(DEMO_SINGLETONS)) await parent.put(path, record);
  for (const [path, records] of Object.entries(DEMO_COLLECTIONS)) {
    for (const record of records) await parent.post(path, record);
  }
  return parent.get('/v1/guide');
}

/** Creates an 8-hour link for the first sitter that includes the whole guide. */
function createDemoLink(parent, guide, overrides = {}) {
  return parent.post('/v1/share-links', {
    childIds: guide.children.map((child) => child.id),
    petIds: guide.pets.map((pet) => pet.id),
    sections: ['household', 'safety', 'contacts', 'activities'],
    durationHours: 8,
    sitterId: guide.sitters[0]?.id,
    parentLocation: "Luca's Trattoria",
    venuePhone: '(202) 555-0119',
    expectedReturn: new Date(Date.now() + 240 * MINUTE_MS).toISOString(),
    ...overrides,
  });
}

/** Opens a link that has no PIN and logs an evening for the demo family's two children. */
async function logDemoEntries(parent, guide, link) {
  const [leo, ava] = guide.children;
  const entries = [
    { minutesAgo: 52, type: 'meal', childIds: [leo.id, ava.id], text: 'Both ate all their pasta' },
    { minutesAgo: 27, type: 'medication', childIds: [leo.id], medicineId: leo.medicines[0].id },
    { minutesAgo: 4, type: 'nap', childIds: [ava.id], text: 'Out after one song' },
  ];
  await parent.get(`/c/${link.token}`);
  for (const { minutesAgo, ...entry } of entries) {
    const occurredAt = new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
    await parent.post(`/c/${link.token}/log`, { ...entry, occurredAt });
  }
}

module.exports = { createDemoLink, logDemoEntries, seedDemoGuide };
