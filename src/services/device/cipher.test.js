import { aesDecryptAsync } from 'expo-crypto';

import { cipher } from './cipher';

const IV_SIZE = 12;
const TAG_SIZE = 16;

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: {
    fromCombined: (bytes) => ({ combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
  },
}));

test.each([0, TAG_SIZE])(
  'a decrypted buffer with %i unused bytes gives the text',
  async (unusedCount) => {
    const plaintext = '{"name":"Zoë"}';
    const bytes = new TextEncoder().encode(plaintext);
    aesDecryptAsync.mockResolvedValue(Uint8Array.of(...bytes, ...new Uint8Array(unusedCount)));
    const ciphertext = btoa('x'.repeat(IV_SIZE + bytes.length + TAG_SIZE));

    expect(await cipher.decrypt(ciphertext, 'key')).toBe(plaintext);
  },
);
