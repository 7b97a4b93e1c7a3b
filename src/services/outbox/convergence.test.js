import * as fc from 'fast-check';

import { createEditLedger } from '../../../dev/testing/createEditLedger';
import {
  createTestFamily,
  createTestPhone,
  waitUntilIdle,
} from '../../../dev/testing/createTestPhone';
import { resources } from '../../data/resources';
import { ignoreError } from '../../utils/ignoreError';

jest.useFakeTimers();

const SEED = 20270111;
const RUN_COUNT = 80;
const FIELD_NAMES = ['allergies', 'bedtimeRoutine', 'napSchedule'];
const FAULTS = [
  'none',
  'dropRequest',
  'dropResponse',
  'serverError',
  'delayRequest',
  'delayResponse',
];
const { children } = resources;

function selectChild(phone, index) {
  const records = phone.getGuide().children;
  return records[index % records.length];
}

async function saveChanges(phone, baseRecord, { fieldNames, ledger }) {
  if (baseRecord) {
    const entries = fieldNames.map((name) => [name, ledger.createValue(baseRecord, name)]);
    await phone.outbox.updateRecord(children, baseRecord, Object.fromEntries(entries));
  }
}

async function resolveConflict(phone, { isMineKept, ledger }) {
  const conflict = phone.getEdits().find((edit) => edit.status === 'conflict');
  if (conflict) {
    ledger.recordChoice(conflict, isMineKept);
    await (isMineKept ? phone.outbox.keepMine : phone.outbox.keepTheirs)(conflict.id);
  }
}

// Each action is [weight, function].
const ACTIONS = {
  edit: [8, (phone, step) => saveChanges(phone, selectChild(phone, step.index), step)],
  openForm: [2, (phone, { index }) => (phone.formRecord = selectChild(phone, index))],
  saveForm: [2, (phone, step) => saveChanges(phone, phone.formRecord, step)],
  create: [1, (phone, { ledger }) => phone.outbox.createRecord(children, ledger.createChild())],
  delete: [
    1,
    async (phone, { index, ledger }) => {
      // The first child stays, so that most runs have a record that both phones edit.
      const child = phone.getGuide().children.slice(1)[index];
      if (child) {
        ledger.recordDeletion(child.id);
        await phone.outbox.deleteRecord(children, child);
      }
    },
  ],
  goOffline: [2, (phone) => (phone.isOnline = false)],
  synchronize: [3, (phone) => phone.synchronize()],
  refresh: [3, (phone) => void phone.outbox.refreshGuide().catch(ignoreError)],
  releaseDelayed: [3, (phone) => phone.network.releaseDelayed()],
  resolveConflict: [2, resolveConflict],
  restart: [1, (phone) => phone.restart()],
  killWhileSending: [
    2,
    async (phone, { index }) => {
      phone.killAfterWrites(index);
      phone.network.releaseDelayed();
      await phone.synchronize();
      await phone.restart();
    },
  ],
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  index: fc.nat(2),
  fieldNames: fc.subarray(FIELD_NAMES, { minLength: 1 }),
  isMineKept: fc.boolean(),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
});

/** Repairs the network, and answers every question that the phone asks. */
async function drainOutbox(phone, ledger, isMineKept) {
  do {
    await resolveConflict(phone, { isMineKept, ledger });
    await phone.synchronize();
    for (const edit of phone.getEdits().filter(({ isRecordDeleted }) => isRecordDeleted)) {
      await phone.outbox.discardEdit(edit.id);
    }
  } while (phone.getEdits().some((edit) => edit.status === 'conflict'));
}

async function runScenario(steps, isMineKept) {
  const family = await createTestFamily();
  const ledger = createEditLedger(family, FIELD_NAMES);
  const phones = [await createTestPhone(family), await createTestPhone(family)];

  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    const [, runAction] = ACTIONS[step.action];
    phone.network.faults = [...step.faults];
    await runAction(phone, { ...step, ledger });
    await waitUntilIdle();
  }
  for (const { network } of phones) {
    network.faults = [];
    network.releaseDelayed();
  }
  await waitUntilIdle();
  for (const phone of phones) {
    await drainOutbox(phone, ledger, isMineKept);
  }
  await Promise.all(phones.map((phone) => phone.outbox.refreshGuide()));
  jest.clearAllTimers();
  return { phones, ledger, serverGuide: await family.parent.get('/v1/guide') };
}

test('two phones with faults and restarts converge, and lose or repeat no edit', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    fc.boolean(),
    async (steps, isMineKept) => {
      const { phones, ledger, serverGuide } = await runScenario(steps, isMineKept);

      for (const phone of phones) {
        expect(phone.outbox.getState()).toEqual({ guide: serverGuide, edits: [] });
      }
      expect(serverGuide.children.map(({ name }) => name).sort()).toEqual(ledger.listChildNames());
      expect(ledger.listLostValues(serverGuide)).toEqual([]);
      expect(ledger.listUnseenOverwrites()).toEqual([]);
      expect(ledger.listRepeatedWrites()).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
