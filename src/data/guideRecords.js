/** Returns the record, or null. A singleton needs no `recordId`. */
export function findRecord(guide, resource, recordId) {
  if (resource.isSingleton) {
    return guide?.[resource.key] ?? null;
  }
  return guide?.[resource.key].find((record) => record.id === recordId) ?? null;
}

/** Returns a guide in which `record` replaces the record with its id, or comes last. */
export function putRecord(guide, resource, record) {
  if (resource.isSingleton) {
    return { ...guide, [resource.key]: record };
  }
  const records = guide[resource.key];
  return {
    ...guide,
    [resource.key]: findRecord(guide, resource, record.id)
      ? records.map((other) => (other.id === record.id ? record : other))
      : [...records, record],
  };
}

export function removeRecord(guide, resource, recordId) {
  if (resource.isSingleton) {
    return guide;
  }
  return { ...guide, [resource.key]: guide[resource.key].filter(({ id }) => id !== recordId) };
}
