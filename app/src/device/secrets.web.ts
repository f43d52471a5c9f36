import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher } from './secrets';

const name = 'AES-GCM';
const NONCE_BYTES = 12;
const KEYS = 'keys';

const resultOf = <Result>(request: IDBRequest<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** The key cannot be extracted. One transaction reads and adds it, so two tabs agree on it. */
async function loadKey(): Promise<CryptoKey> {
  const fresh = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
  const opening = indexedDB.open('secrets');
  opening.onupgradeneeded = () => opening.result.createObjectStore(KEYS);
  const keys = (await resultOf(opening)).transaction(KEYS, 'readwrite').objectStore(KEYS);
  const held = await resultOf<CryptoKey | undefined>(keys.get(name));
  if (!held) await resultOf(keys.add(fresh, name));
  return held ?? fresh;
}

export async function loadCipher(): Promise<Cipher> {
  const key = await loadKey();
  return {
    async seal(text) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await crypto.subtle.encrypt({ name, iv }, key, new TextEncoder().encode(text));
      // Twelve bytes need no padding, so the two parts join into one base64 string.
      return fromByteArray(iv) + fromByteArray(new Uint8Array(sealed));
    },
    async open(sealed) {
      const bytes = new Uint8Array(toByteArray(sealed));
      const iv = bytes.subarray(0, NONCE_BYTES);
      return new TextDecoder().decode(await crypto.subtle.decrypt({ name, iv }, key, bytes.subarray(NONCE_BYTES)));
    },
  };
}
