import type { Meal } from '@hct/domain/meals';
import type { Logged } from '@hct/domain/records';
import type { Instant } from '@hct/domain/time';
import { useQuery } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { omit, pickBy, sortBy, union, without } from 'lodash-es';
import { create } from 'zustand';
import { useSession } from '../auth/session';
import { accountStore } from '../constants/storageKeys';
import type { PickedPhoto } from '../device/camera.types';
import { openVault, type Vault } from '../device/storage';
import { queryClient, request, RequestError, saveRecord } from '../sync';

const PREFIX = 'mealPhoto/';
const PHOTO_QUERY = 'mealPhoto';
/** The API's answers after which sending the same file again cannot help. */
const FINAL_REFUSALS = ['noAccess', 'consentNeeded', 'notFound', 'unreadable', 'tooLarge'];

export type MealRef = { id: string; ownerId: string };

const keyOf = ({ ownerId, id }: MealRef): string => `${PREFIX}${ownerId}/${id}`;

export function refOf(key: string): MealRef {
  const [, ownerId = '', id = ''] = key.split('/');
  return { ownerId, id };
}

export const mealPath = ({ id, ownerId }: MealRef, action: 'photo' | 'analyse'): string =>
  `/meals/${id}/${action}?ownerId=${ownerId}`;

/** The photos that wait for the server: their keys in the order of sending, and their files in base64. */
export const useUnsentPhotos = create<{ keys: string[]; files: Record<string, string> }>(() => ({
  keys: [],
  files: {},
}));

const listUnsent = (added: Record<string, string>): void =>
  useUnsentPhotos.setState(({ keys, files }) => ({
    keys: union(keys, Object.keys(added)),
    files: { ...files, ...added },
  }));

const unsentFileOf = (meal: MealRef): string | undefined => useUnsentPhotos.getState().files[keyOf(meal)];

/** The account's own, so that signing out erases the photos with everything else. */
function accountVault(): Vault {
  const { account } = useSession.getState();
  if (!account) throw new Error('errors.noAccess');
  return openVault(accountStore(account.id));
}

export const useIsUnsent = (meal: MealRef): boolean => useUnsentPhotos(({ keys }) => keys.includes(keyOf(meal)));

export async function restoreUnsentPhotos(): Promise<void> {
  const accountId = useSession.getState().account?.id;
  const stored = pickBy(await accountVault().read(), (_, key) => key.startsWith(PREFIX));
  if (useSession.getState().account?.id === accountId) listUnsent(stored as Record<string, string>);
}

/** Puts a photo last, so that one which keeps failing holds up no other. */
export const deferUnsentPhoto = (key: string): void =>
  useUnsentPhotos.setState(({ keys }) => ({ keys: sortBy(keys, (each) => each === key) }));

export async function dropUnsentPhoto(meal: MealRef): Promise<void> {
  await accountVault().write({ [keyOf(meal)]: undefined });
  useUnsentPhotos.setState(({ keys, files }) => ({
    keys: without(keys, keyOf(meal)),
    files: omit(files, [keyOf(meal)]),
  }));
}

/** The photo is stored first, so that no meal ever waits for a photo that was lost. */
export async function savePhotoMeal(meal: MealRef, takenAt: Instant, photo: PickedPhoto): Promise<void> {
  const { id, ownerId } = meal;
  if ('fault' in photo) return saveRecord('meal', id, { takenAt, status: 'failed', reason: photo.fault }, ownerId);
  const file = { [keyOf(meal)]: photo.base64 };
  await accountVault().write(file);
  await saveRecord('meal', id, { takenAt, hasPhoto: true, status: 'pending', reason: null }, ownerId);
  listUnsent(file);
}

/** Rejects when it is worth trying again. The server marks the meal when it cannot use a file. */
export async function sendPhoto(meal: MealRef): Promise<void> {
  try {
    await request('PUT', mealPath(meal, 'photo'), toByteArray(unsentFileOf(meal) ?? '').buffer);
  } catch (error) {
    if (!(error instanceof RequestError && FINAL_REFUSALS.includes(error.refusal?.code ?? ''))) throw error;
  }
  await dropUnsentPhoto(meal);
}

/** Forgets the shown photos of every owner but these. */
export const keepShownPhotosOf = (ownerIds: string[]): void =>
  queryClient.removeQueries({
    queryKey: [PHOTO_QUERY],
    predicate: ({ queryKey }) => !ownerIds.includes(String(queryKey[1])),
  });

export const isFileRefused = ({ reason }: Meal): boolean => reason === 'unreadable' || reason === 'tooLarge';

/** A meal's photo as a data address. It is held only in memory, so no cache on the disk ever has it in the clear. */
export function useMealPhoto(meal: Logged<Meal>): string | undefined {
  const isUnsent = useIsUnsent(meal);
  const isShown = !!meal.hasPhoto && !isFileRefused(meal);
  const { data } = useQuery({
    // Looks again once it is sent: a member can hear of a meal before its photo, and only the server reads HEIC.
    queryKey: [PHOTO_QUERY, meal.ownerId, meal.id, isUnsent, meal.status === 'pending' && !meal.reason],
    enabled: isShown,
    staleTime: Infinity,
    placeholderData: (earlier) => earlier,
    queryFn: async (): Promise<string> => {
      const base64 =
        unsentFileOf(meal) ?? (await request<{ base64: string }>('GET', `${mealPath(meal, 'photo')}&as=base64`)).base64;
      return `data:image/jpeg;base64,${base64}`;
    },
  });
  return isShown ? data : undefined;
}
