import { SECOND, type Instant } from '@hct/domain/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCopy } from './copy';

const TICK = 15 * SECOND;

/** The server's time, as near as this device knows it. */
export const now = (): Instant => Date.now() + (useCopy.getState().server.clockOffset ?? 0);

/** Also moves on with every change to the copy, so that a record just made is never in the future. */
export function useNow(): Instant {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const tick = (): void => setTime(now());
    const timer = setInterval(tick, TICK);
    const foreground = AppState.addEventListener('change', tick);
    const unsubscribe = useCopy.subscribe(tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
      unsubscribe();
    };
  }, []);
  return time;
}
