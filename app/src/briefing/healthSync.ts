import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { healthStore } from '../device/healthStore';
import { describeError } from '../i18n';
import { useAccount, useSession } from '../auth/session';
import { accountStore } from '../constants/storageKeys';
import { openVault } from '../device/storage';
import { request } from '../sync';
import { newLink, readHealthStore, type Link, type Progress } from './readHealthStore';

const LINK_KEY = 'healthStoreLink';

/** `link` is absent while this account is not connected on this phone. */
export const useHealthSync = create<{ link?: Link; progress?: Progress; failure?: string }>(() => ({}));

async function keepLink(link: Link | undefined): Promise<void> {
  useHealthSync.setState({ link });
  const { account } = useSession.getState();
  if (account) await openVault(accountStore(account.id)).write({ [LINK_KEY]: link });
}

let running: Promise<void> | undefined;
let isWantedAgain = false;

async function readOnce(): Promise<void> {
  const { link } = useHealthSync.getState();
  if (!healthStore || !link) return;
  // Disconnecting or signing out ends a run before it can write anything more.
  const whileLinked =
    <Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) =>
    (...args: Args): Promise<unknown> =>
      useHealthSync.getState().link?.since === link.since
        ? work(...args)
        : Promise.reject(new Error('errors.noAccess'));
  try {
    // Querying before the system has asked on this phone crashes the app.
    if (!(await healthStore.hasAsked())) return await keepLink(undefined);
    const read = await readHealthStore(healthStore, link, {
      sendBatch: whileLinked((batch) => request('POST', '/samples', batch)),
      keepLink: whileLinked(keepLink),
      showProgress: (progress) => useHealthSync.setState({ progress, failure: undefined }),
    });
    await whileLinked(keepLink)({ ...read, syncedAt: Date.now() });
  } catch (error) {
    useHealthSync.setState({ failure: describeError(error) });
  } finally {
    useHealthSync.setState({ progress: undefined });
  }
}

/** One run at a time. A change that comes during a run gets one more. */
export function syncHealthStore(): Promise<void> {
  isWantedAgain = true;
  running ??= (async () => {
    while (isWantedAgain) {
      isWantedAgain = false;
      await readOnce();
    }
    running = undefined;
  })();
  return running;
}

export async function connectHealthStore(): Promise<void> {
  await healthStore?.requestAccess();
  await keepLink(newLink(Date.now()));
}

export async function disconnectHealthStore(): Promise<void> {
  await keepLink(undefined);
  await healthStore?.stopWaking();
}

/** Reads the store on opening and on each change, for as long as the account is connected and consents. */
export function useHealthStoreListener(): void {
  const { id, purposes } = useAccount();
  const consents = purposes.includes('healthStore');
  const isLinked = useHealthSync(({ link }) => link !== undefined);

  useEffect(() => {
    if (healthStore)
      void openVault(accountStore(id))
        .read()
        .then((kept) => useHealthSync.setState({ link: kept[LINK_KEY] as Link | undefined }));
    return () => useHealthSync.setState({}, true);
  }, [id]);

  useEffect(() => {
    if (!healthStore || !isLinked) return;
    if (!consents) return void disconnectHealthStore();
    void syncHealthStore();
    const listening = healthStore.listen(syncHealthStore);
    const onReturn = AppState.addEventListener('change', (state) => state === 'active' && syncHealthStore());
    return () => {
      onReturn.remove();
      void listening.then((stop) => stop());
    };
  }, [isLinked, consents]);
}
