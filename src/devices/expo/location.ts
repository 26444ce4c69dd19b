import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Location, PositionResult } from '../location';

/** A cold GPS start with no signal to assist it is slow, and the library itself never gives up. */
const FIX_TIMEOUT_MS = 30_000;

export const location: Location = {
  async current() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };

    return new Promise<PositionResult>((resolve) => {
      const giveUp = (): void => resolve({ status: 'unavailable' });
      const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
      getCurrentPositionAsync({ accuracy: Accuracy.Highest })
        .then(({ coords: { latitude, longitude, accuracy } }) =>
          resolve({ status: 'found', lat: latitude, lng: longitude, accuracyMetres: accuracy ?? undefined }),
        )
        .catch(giveUp)
        .finally(() => clearTimeout(timer));
    });
  },
};
