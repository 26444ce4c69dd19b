import { createContext, use } from 'react';

import type { Devices } from '@/src/devices';

export const DevicesContext = createContext<Devices | undefined>(undefined);

export function useDevices(): Devices {
  const devices = use(DevicesContext);
  if (!devices) throw new Error('useDevices needs DevicesContext above it.');
  return devices;
}
