import { createTaskQueue } from '../../utils/createTaskQueue';

const FORMAT_VERSION = 1;
// Android cannot read back an AsyncStorage value of 2 MB.
const MAX_STORED_LENGTH = 1_900_000;
// What the server can send again, in the order in which it is evicted when storage is full.
const CACHE_DOCUMENT_NAMES = ['queries', 'guide'];

const WRITE_FAILURE_MESSAGE = 'This phone couldn’t store your change. Free up space and try again.';

/** Named JSON documents of one account, encrypted with a key from the secret store. */
export async function openAccountStorage(services, userId) {
  const { storage, secretStore, cipher, crashReporter } = services;
  const secretName = `storage-key.${userId}`;
  const keyPrefix = `backsoon/${userId}/`;
  const getStorageKey = (name) => `${keyPrefix}v${FORMAT_VERSION}/${name}`;
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  async function removeAllDocuments() {
    const keys = await storage.getAllKeys();
    await Promise.all(
      keys.filter((key) => key.startsWith(keyPrefix)).map((key) => storage.removeItem(key)),
    );
  }

  async function createEncryptionKey() {
    // Documents whose key is gone, as after restoring a backup to another phone, are unreadable.
    await removeAllDocuments();
    const key = await cipher.generateKey();
    await secretStore.setItem(secretName, key);
    return key;
  }

  const encryptionKey = (await secretStore.getItem(secretName)) ?? (await createEncryptionKey());

  /** A failing store rejects: an outbox that was read as empty would be overwritten. */
  async function read(name) {
    const ciphertext = await storage.getItem(getStorageKey(name));
    if (ciphertext === null) {
      return undefined;
    }
    try {
      return JSON.parse(await cipher.decrypt(ciphertext, encryptionKey));
    } catch {
      crashReporter.recordError(new Error(`Stored document "${name}" is corrupt.`));
      return undefined;
    }
  }

  async function storeWithEviction(name, ciphertext, evictableNames) {
    try {
      await storage.setItem(getStorageKey(name), ciphertext);
    } catch (error) {
      const [evictedName, ...remainingNames] = evictableNames;
      if (evictedName === undefined || evictedName === name) {
        throw error;
      }
      await storage.removeItem(getStorageKey(evictedName));
      await storeWithEviction(name, ciphertext, remainingNames);
    }
  }

  async function storeDocument(name, json) {
    try {
      const ciphertext = await cipher.encrypt(json, encryptionKey);
      if (ciphertext.length > MAX_STORED_LENGTH) {
        throw new RangeError(`Document "${name}" exceeds ${MAX_STORED_LENGTH} characters.`);
      }
      await storeWithEviction(name, ciphertext, CACHE_DOCUMENT_NAMES);
    } catch (cause) {
      if (!CACHE_DOCUMENT_NAMES.includes(name)) {
        throw new Error(WRITE_FAILURE_MESSAGE, { cause });
      }
      // No cached copy is safer than one that is older than what the parent last saw.
      await storage.removeItem(getStorageKey(name));
    }
  }

  return {
    read,

    /** Resolves once `value` is stored. A cache document that does not fit is removed instead. */
    async write(name, value) {
      if (isClosed) {
        throw new Error('You’ve been signed out. Sign in again to save this.');
      }
      const json = JSON.stringify(value);
      return enqueueTask(() => storeDocument(name, json));
    },

    close() {
      isClosed = true;
    },

    wipe: () =>
      enqueueTask(async () => {
        await secretStore.removeItem(secretName);
        await removeAllDocuments();
      }),
  };
}
