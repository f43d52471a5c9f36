import type { AlertLocation } from '@hct/domain/alerts';
import * as Location from 'expo-location';

export const askToLocate = async (): Promise<boolean> => (await Location.requestForegroundPermissionsAsync()).granted;

/** Reports the last known position at once and a fresh one when it comes. It never shows a question. */
export async function locate(onFix: (fix: AlertLocation) => void): Promise<void> {
  const report = (position: Location.LocationObject | null): void => {
    if (!position) return;
    const { latitude: lat, longitude: lng, accuracy } = position.coords;
    onFix({ lat, lng, accuracy, at: Math.round(position.timestamp) });
  };
  if (!(await Location.getForegroundPermissionsAsync()).granted) return;
  report(await Location.getLastKnownPositionAsync());
  report(
    await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }),
  );
}
