import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { loadCipher, type Cipher } from './secrets';

export type Values = Record<string, unknown>;

export type Vault = {
  read(): Promise<Values>;
  /** `undefined` removes a key. Removals come last, so a crash leaves too much and never too little. */
  write(changes: Values): Promise<void>;
  clear(): Promise<void>;
};

let cipher: Cipher | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(work: (ready: Cipher) => Promise<Result>): Promise<Result> {
  const result = lastTurn.then(async () => work((cipher ??= await loadCipher())));
  lastTurn = result.catch(() => undefined);
  return result;
}

/** Encrypted JSON values. Calls take effect in the order in which they were made. */
export function openVault(name: string): Vault {
  const storage = createAsyncStorage(name);
  return {
    read: () =>
      inTurn(async ({ open }) => {
        const sealed = Object.entries(await storage.getMany(await storage.getAllKeys()));
        // A backup restored to another phone arrives without its key, and reads as empty.
        const opened = await Promise.allSettled(
          sealed.map(async ([key, value]) => [key, JSON.parse(await open(value ?? ''))] as const),
        );
        return Object.fromEntries(opened.flatMap((entry) => (entry.status === 'fulfilled' ? [entry.value] : [])));
      }),
    write: (changes) =>
      inTurn(async ({ seal }) => {
        const kept = Object.entries(changes).filter(([, value]) => value !== undefined);
        const removed = Object.keys(changes).filter((key) => changes[key] === undefined);
        const sealed = await Promise.all(kept.map(async ([key, value]) => [key, await seal(JSON.stringify(value))]));
        if (sealed.length > 0) await storage.setMany(Object.fromEntries(sealed));
        if (removed.length > 0) await storage.removeMany(removed);
      }),
    clear: () => inTurn(() => storage.clear()),
  };
}
