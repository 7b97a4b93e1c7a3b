import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** The phone's cipher on Node's crypto, with the same layout: nonce, ciphertext, tag. */
export const nodeCipher = {
  generateKey: async () => randomBytes(32).toString('base64'),

  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const parts = [decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};
