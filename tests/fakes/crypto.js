// expo-crypto. A digest takes a typed array, and answers with an ArrayBuffer.
import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm, bytes) {
  if (!ArrayBuffer.isView(bytes)) throw new Error('The data must be a typed array.');
  return new Uint8Array(createHash(algorithm.replace('-', '')).update(bytes).digest()).buffer;
}
