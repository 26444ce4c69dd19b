import type { Location } from '@/src/devices';

const FIX_TIMEOUT_MS = 30_000;

/** Replaces expo-location, whose web build sets `maximumAge: Infinity` and so repeats its first position. */
export const location: Location = {
  current: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'found',
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyMetres: coords.accuracy,
          }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS },
      );
    }),
};
