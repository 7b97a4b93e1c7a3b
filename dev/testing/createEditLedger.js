import { randomUUID } from 'node:crypto';

import { NOT_FOUND } from '../memoryApi/responses';

/**
 * The oracle of the outbox's property test. Every saved value is unique, and "replaces" the value
 * that the parent was looking at. The ledger also watches the writes that the server accepts.
 */
export function createEditLedger({ api, child }, fieldNames) {
  const childNames = new Map([[child.id, child.name]]);
  const savedValues = new Map();
  const abandonedValues = new Set();
  const serverWrites = [];
  const replacedVersions = new Set();
  const serverDeletedIds = new Set();

  // Like the real server, this one never creates a deleted record again.
  api.handlers.createChild = ({ body }) => (serverDeletedIds.has(body.id) ? NOT_FOUND : undefined);
  api.handlers.deleteChild = ({ params }) => void serverDeletedIds.add(params.id);
  api.handlers.updateChild = ({ params, body, account }) => {
    const record = account.guide.children.find(({ id }) => id === params.id);
    // Of two concurrent requests for one version, the server accepts the first.
    const versionKey = `${params.id}/${body.version}`;
    if (record?.version === body.version && !replacedVersions.has(versionKey)) {
      replacedVersions.add(versionKey);
      const changedNames = fieldNames.filter((name) => record[name] !== body[name]);
      serverWrites.push(...changedNames.map((name) => ({ from: record[name], to: body[name] })));
    }
  };

  /** Returns `value` and every value that it replaces, directly or through others. */
  function listLineage(value) {
    const lineage = new Set([value]);
    for (const ancestor of lineage) {
      savedValues.get(ancestor)?.replacedValues.forEach((replaced) => lineage.add(replaced));
    }
    return [...lineage];
  }

  let childCount = 0;

  return {
    createChild() {
      childCount += 1;
      const newChild = { id: randomUUID(), name: `Child ${childCount}` };
      childNames.set(newChild.id, newChild.name);
      return newChild;
    },

    createValue(baseRecord, fieldName) {
      const value = `${fieldName} ${savedValues.size}`;
      savedValues.set(value, { childId: baseRecord.id, replacedValues: [baseRecord[fieldName]] });
      return value;
    },

    recordDeletion: (childId) => childNames.delete(childId),

    recordChoice({ values, theirValues }, isMineKept) {
      const fieldName = fieldNames.find((name) => name in values);
      if (isMineKept) {
        savedValues.get(values[fieldName]).replacedValues.push(theirValues[fieldName]);
      } else {
        abandonedValues.add(values[fieldName]);
      }
    },

    listChildNames: () => [...childNames.values()].sort(),

    /** Values that are gone although no parent replaced them, gave them up or deleted the child. */
    listLostValues(serverGuide) {
      const finalValues = serverGuide.children.flatMap((record) =>
        fieldNames.map((name) => record[name]),
      );
      const accountedValues = new Set([...finalValues, ...abandonedValues].flatMap(listLineage));
      return [...savedValues]
        .filter(([value, { childId }]) => childNames.has(childId) && !accountedValues.has(value))
        .map(([value]) => value);
    },

    listUnseenOverwrites: () =>
      serverWrites.filter(({ from, to }) => from !== '' && !listLineage(to).includes(from)),

    /** Values that the server took twice, without a parent choosing them over the one between. */
    listRepeatedWrites: () =>
      serverWrites.filter(
        ({ from, to }, index) =>
          serverWrites.slice(0, index).some((earlier) => earlier.to === to) &&
          !savedValues.get(to)?.replacedValues.slice(1).includes(from),
      ),
  };
}
