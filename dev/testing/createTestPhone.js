import { createApiClient } from '../../src/api/client';
import { openOutbox } from '../../src/services/outbox/openOutbox';
import { openRecordEditor } from '../../src/services/recordEditor';
import { openAccountStorage } from '../../src/services/storage/accountStorage';
import { openDraftStore } from '../../src/services/storage/draftStore';
import { createParent } from '../seed/createParent';
import { createFaultyNetwork } from './createFaultyNetwork';
import { createTestApi } from './createTestApi';
import { createTestServices } from './createTestServices';

const createPendingPromise = () => new Promise(() => {});

/** Resolves when no promise can make progress. The in-memory API and storage use no timers. */
export function waitUntilIdle() {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Returns an account with one child, on a new in-memory API. */
export async function createTestFamily(childValues) {
  const api = await createTestApi();
  const parent = await createParent(api.client);
  const child = await parent.post('/v1/children', { name: 'Leo', ...childValues });
  return { api, parent, child, fetchChild: () => parent.get(`/v1/children/${child.id}`) };
}

/** The outbox and the drafts of one phone, without React. It starts online, with the guide. */
export async function createTestPhone({ api, parent }) {
  const services = createTestServices();
  const { createId } = services;
  let currentProcess = null;

  const phone = {
    services,
    network: createFaultyNetwork(),
    photoFiles: services.openPhotoFiles(),
    onRetryableError: jest.fn(),
    isOnline: true,

    getGuide: () => phone.outbox.getState().guide,
    getEdits: () => phone.outbox.getState().edits,
    openEditor: (resource, options = {}) =>
      openRecordEditor(
        { outbox: phone.outbox, drafts: phone.drafts, photoFiles: phone.photoFiles, createId },
        resource,
        options,
      ),

    /** Goes online and sends what can be sent. */
    synchronize() {
      phone.isOnline = true;
      phone.outbox.replay();
      return waitUntilIdle();
    },

    /** The process stops for good when it starts one more write than `writeCount`. */
    killAfterWrites(writeCount) {
      currentProcess.remainingWriteCount = writeCount;
    },

    async restart() {
      const process = { remainingWriteCount: Infinity };
      currentProcess = process;
      const isAlive = () => process === currentProcess && process.remainingWriteCount >= 0;

      function setItem(key, value) {
        process.remainingWriteCount -= 1;
        return isAlive() ? services.storage.setItem(key, value) : createPendingPromise();
      }

      const client = createApiClient({
        apiBaseUrl: api.baseUrl,
        token: parent.token,
        onError() {},
      });
      client.defaults.adapter = (config) =>
        isAlive() ? phone.network.adapter(config) : createPendingPromise();
      const storage = await openAccountStorage(
        { ...services, storage: { ...services.storage, setItem } },
        parent.user.id,
      );
      phone.drafts = await openDraftStore(storage);
      phone.outbox = await openOutbox({
        api: client,
        storage,
        photoFiles: phone.photoFiles,
        createId,
        canSend: () => isAlive() && phone.isOnline,
        onRetryableError: phone.onRetryableError,
        onEditsSent() {},
      });
    },
  };

  await phone.restart();
  await phone.outbox.refreshGuide();
  return phone;
}
