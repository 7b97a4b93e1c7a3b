import { createTestServices } from '../../../dev/testing/createTestServices';
import { openAccountStorage } from './accountStorage';

const LARGE_VALUE = 'x'.repeat(3000);
let services;
let storage;

beforeEach(async () => {
  services = createTestServices();
  storage = await openAccountStorage(services, 'ana');
});

/** Makes the phone's storage refuse a write beyond `documentCount` documents. */
function limitStorage(documentCount) {
  const { entries, setItem } = services.storage;
  services.storage.setItem = async (key, value) => {
    if (!entries.has(key) && entries.size >= documentCount) {
      throw new Error('SQLITE_FULL');
    }
    await setItem(key, value);
  };
}

const listDocumentNames = () =>
  [...services.storage.entries.keys()].map((key) => key.split('/').at(-1));

test('a key names the account, the format version and the document', async () => {
  await storage.write('outbox', []);

  expect(await services.storage.getAllKeys()).toEqual(['backsoon/ana/v1/outbox']);
});

test('one account does not see the documents of another', async () => {
  await storage.write('drafts', 'secret');
  const otherStorage = await openAccountStorage(services, 'ben');

  expect(await otherStorage.read('drafts')).toBeUndefined();
});

test('a wipe removes the documents and the key of that account alone', async () => {
  const otherStorage = await openAccountStorage(services, 'ben');
  await otherStorage.write('drafts', 'kept');
  storage.write('drafts', 'still being written');
  await storage.wipe();

  expect(await services.storage.getAllKeys()).toEqual(['backsoon/ben/v1/drafts']);
  expect(await services.secretStore.getAllKeys()).toEqual(['storage-key.ben']);
});

test('closed storage refuses a write', async () => {
  storage.close();

  await expect(storage.write('outbox', [])).rejects.toThrow('signed out');
});

test('full storage evicts the queries, then the guide, and never a draft', async () => {
  limitStorage(2);
  await storage.write('guide', LARGE_VALUE);
  await storage.write('queries', LARGE_VALUE);

  await storage.write('drafts', LARGE_VALUE);
  expect(listDocumentNames()).toEqual(['guide', 'drafts']);

  await storage.write('outbox', LARGE_VALUE);
  await storage.write('guide', LARGE_VALUE);
  await storage.write('queries', LARGE_VALUE);
  expect(listDocumentNames()).toEqual(['drafts', 'outbox']);
});

test('an outbox too large for Android to read back is refused, and the stored one stays', async () => {
  await storage.write('outbox', ['first']);

  await expect(storage.write('outbox', ['x'.repeat(2_000_000)])).rejects.toThrow('couldn’t store');
  expect(await storage.read('outbox')).toEqual(['first']);
});

test('a guide too large to store removes the older copy', async () => {
  await storage.write('guide', 'older');
  await storage.write('guide', 'x'.repeat(2_000_000));

  expect(await storage.read('guide')).toBeUndefined();
});

test('a corrupt document reads as missing and is reported', async () => {
  await services.storage.setItem('backsoon/ana/v1/guide', 'not a ciphertext');

  expect(await storage.read('guide')).toBeUndefined();
  expect(services.crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test('a failing read is not taken for an empty outbox', async () => {
  services.storage.getItem = () => Promise.reject(new Error('SQLITE_BUSY'));

  await expect(storage.read('outbox')).rejects.toThrow('SQLITE_BUSY');
});

test('documents without their key are removed', async () => {
  await storage.write('guide', 'from a backup');
  services.secretStore.entries.clear();
  await openAccountStorage(services, 'ana');

  expect(listDocumentNames()).toEqual([]);
});
