import type { Devices } from '@/src/devices';
import { openRanchStore, type RanchStore } from '@/src/store/ranchStore';
import { wipeRanch } from '@/src/store/storedRanch';

import type { Backend } from './backend';
import type { Seat } from './remembered';

/** The ranches stored on this phone. A copy is wiped only while it is closed. */
export interface RanchCopies {
  open(seat: Seat): Promise<RanchStore>;
  wipe(seat: Seat): Promise<void>;
}

export function phoneCopies(devices: Devices, backend: Backend): RanchCopies {
  return {
    open({ ranchId, userId, role, settings }) {
      const identity = { ranchId, userId, role };
      return openRanchStore({
        identity,
        initialSettings: settings,
        server: backend.ranchServer(identity),
        devices,
      });
    },
    async wipe(seat) {
      await wipeRanch(devices, seat);
      await devices.clearTemporaryFiles();
    },
  };
}
