import { hasAccess } from '@hct/domain/teams';
import { SECOND } from '@hct/domain/time';
import { useEffect, type ReactElement } from 'react';
import { useAccount } from '../auth/session';
import { useNow, useSyncStatus, useTeams } from '../sync';
import {
  deferUnsentPhoto,
  dropUnsentPhoto,
  keepShownPhotosOf,
  refOf,
  restoreUnsentPhotos,
  sendPhoto,
  useUnsentPhotos,
} from './photos';

const FIRST_PAUSE = 5 * SECOND;
const LONGEST_PAUSE = 60 * SECOND;

/** One photo at a time, and only once the queue is empty, so that its meal is on the server and no dose waits behind it. */
function useSending(): void {
  const { isOnline, pendingCount } = useSyncStatus();
  const next = useUnsentPhotos(({ keys }) => keys[0]);
  const isClear = isOnline && pendingCount === 0;
  useEffect(() => {
    if (!next || !isClear) return;
    let isWanted = true;
    const attempt = async (pause: number): Promise<void> => {
      try {
        await sendPhoto(refOf(next));
      } catch {
        setTimeout(() => {
          if (!isWanted) return;
          if (useUnsentPhotos.getState().keys.length > 1) deferUnsentPhoto(next);
          else void attempt(Math.min(2 * pause, LONGEST_PAUSE));
        }, pause);
      }
    };
    void attempt(FIRST_PAUSE);
    return () => {
      isWanted = false;
    };
  }, [next, isClear]);
}

function useWipingOnLostAccess(): void {
  const [account, teams] = [useAccount(), useTeams()];
  const now = useNow();
  const keys = useUnsentPhotos((unsent) => unsent.keys);
  useEffect(() => {
    const viewable = teams.filter((team) => hasAccess(team, now) && team.permissions.viewMeals);
    const loggable = teams.filter((team) => team.status === 'active' && team.permissions.logCare);
    keepShownPhotosOf([account.id, ...viewable.map(({ owner }) => owner.id)]);
    for (const meal of keys.map(refOf)) {
      if (meal.ownerId !== account.id && !loggable.some(({ owner }) => owner.id === meal.ownerId))
        void dropUnsentPhoto(meal);
    }
  }, [account.id, teams, now, keys]);
}

/** Mounted for as long as someone is signed in, also while the app is locked. */
export const MealsBackground = (): ReactElement | null => {
  const accountId = useAccount().id;
  useEffect(() => {
    void restoreUnsentPhotos();
    return () => {
      useUnsentPhotos.setState({ keys: [], files: {} });
      keepShownPhotosOf([]);
    };
  }, [accountId]);
  useSending();
  useWipingOnLostAccess();
  return null;
};
