import { useShallow } from 'zustand/react/shallow';
import { changeCopy, removalOf, useCopy, type DroppedWrite } from './copy';
import { useConnection } from './exchange';

/** `clockOffset` is the server's time minus the device's. */
export function useSyncStatus(): { isOnline: boolean; pendingCount: number; clockOffset: number } {
  const { isOnline } = useConnection();
  const pendingCount = useCopy((copy) => Object.keys(copy.operations).length + Object.keys(copy.restrictions).length);
  const clockOffset = useCopy(({ server }) => server.clockOffset ?? 0);
  return { isOnline, pendingCount, clockOffset };
}

/** Writes that the server refused, kept until the person has seen them. */
export const useDroppedWrites = (): DroppedWrite[] => useCopy(useShallow(({ dropped }) => Object.values(dropped)));

export const dismissDroppedWrites = (): Promise<void> =>
  changeCopy({ dropped: removalOf(Object.keys(useCopy.getState().dropped)) });
