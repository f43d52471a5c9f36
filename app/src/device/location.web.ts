import type { AlertLocation } from '@hct/domain/alerts';

type Position = { coords: { latitude: number; longitude: number; accuracy: number }; timestamp: number };

declare const navigator: {
  geolocation: { getCurrentPosition(found: (position: Position) => void, failed: () => void): void };
};

const readPosition = (): Promise<Position | undefined> =>
  new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, () => resolve(undefined)));

export const askToLocate = async (): Promise<boolean> => (await readPosition()) !== undefined;

export async function locate(onFix: (fix: AlertLocation) => void): Promise<void> {
  const position = await readPosition();
  if (!position) return;
  const { latitude: lat, longitude: lng, accuracy } = position.coords;
  onFix({ lat, lng, accuracy, at: Math.round(position.timestamp) });
}
