import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { decodeBase64 } from '../../utils/base64';

/** AES-256-GCM with a random nonce. Keys and ciphertexts are base64 strings. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // Android's fromCombined takes only bytes.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const buffer = await aesDecryptAsync(sealedData, key);
    // Android returns its whole output buffer, which older providers size to include the tag.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(buffer.subarray(0, byteCount));
  },
};
