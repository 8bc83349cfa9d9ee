/** Encryption at rest: a format byte, a 12-byte nonce, a 16-byte tag, then the AES-256-GCM ciphertext. */
import {createCipheriv, createDecipheriv, randomBytes, type KeyObject} from 'node:crypto';

const SEAL_FORMAT = 1;
const TAG_START = 13;
const TEXT_START = 29;

export const seal = (key: KeyObject, plain: Uint8Array): Buffer => {
  const nonce = randomBytes(TAG_START - 1);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  const text = [cipher.update(plain), cipher.final()];
  return Buffer.concat([Buffer.of(SEAL_FORMAT), nonce, cipher.getAuthTag(), ...text]);
};

/** Throws when the key is wrong or a byte has changed. */
export const unseal = (key: KeyObject, sealed: Uint8Array): Buffer => {
  if (sealed[0] !== SEAL_FORMAT) throw new Error(`Unknown encryption format ${sealed[0]}.`);
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(1, TAG_START), {authTagLength: TEXT_START - TAG_START});
  decipher.setAuthTag(sealed.subarray(TAG_START, TEXT_START));
  const plain = decipher.update(sealed.subarray(TEXT_START));
  decipher.final();
  return plain;
};
