import { randomBytes, randomUUID } from 'node:crypto';
import { Text, TextInput } from 'react-native';

import { createStore } from '../../src/utils/createStore';
import { createTextDateTimePicker } from '../standIns/createTextDateTimePicker';
import { createFakeBilling } from '../standIns/fakeBilling';
import { createMemoryStorage } from './createMemoryStorage';
import { nodeCipher } from './nodeCipher';

const REGION_DEFAULTS = {
  timeZone: 'America/New_York',
  currency: 'USD',
  emergencyNumber: '911',
  poisonControlNumber: '1-800-222-1222',
  weightUnit: 'lb',
  paperSize: 'letter',
};

function createTestNetwork() {
  const store = createStore(true);
  return {
    setIsOnline: store.setState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(() => listener(store.getState()));
    },
  };
}

/** `uris` maps each queued file name to the URI that it was copied from. */
function createTestPhotoFiles() {
  const uris = new Map();
  return {
    uris,
    getUri: (fileName) => uris.get(fileName),
    exists: (fileName) => uris.has(fileName),
    add: async (fileName, uri) => void uris.set(fileName, uri),
    getUploadPart: async (fileName) => new Blob([uris.get(fileName)], { type: 'image/jpeg' }),
    remove: async (fileName) => void uris.delete(fileName),
    removeAll: async () => uris.clear(),
  };
}

function DateTimeInput({ title, text, onChangeText }) {
  return <TextInput aria-label={title} value={text} onChangeText={onChangeText} />;
}

function HtmlView({ html, title }) {
  return <Text aria-label={title}>{html}</Text>;
}

const createAsyncMock = (result) => jest.fn(async () => result);

/** One phone, in memory. Mounting App again with the same object is a restart. */
export function createTestServices({ billingOutcome = 'success', ...overrides } = {}) {
  const photoFiles = createTestPhotoFiles();
  return {
    storage: createMemoryStorage(),
    secretStore: createMemoryStorage(),
    cipher: nodeCipher,
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    createWebSocket: jest.fn(() => ({ close: jest.fn() })),
    network: createTestNetwork(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    createBilling: (api) => createFakeBilling(api, () => billingOutcome),
    openPhotoFiles: () => photoFiles,
    removeTemporaryFiles: createAsyncMock(),
    shareText: createAsyncMock(),
    shareFile: createAsyncMock(),
    copyText: createAsyncMock(),
    sharePdf: createAsyncMock(),
    printHtml: createAsyncMock(),
    pickContact: createAsyncMock({ status: 'cancelled' }),
    pickPhoto: createAsyncMock({ status: 'cancelled' }),
    reminders: { requestPermission: createAsyncMock(true), replaceAll: createAsyncMock() },
    haptics: { select: jest.fn(), succeed: jest.fn(), warn: jest.fn() },
    getRegionDefaults: () => REGION_DEFAULTS,
    openUrl: createAsyncMock(),
    openSettings: createAsyncMock(),
    DateTimePicker: createTextDateTimePicker(DateTimeInput),
    HtmlView,
    ...overrides,
  };
}
