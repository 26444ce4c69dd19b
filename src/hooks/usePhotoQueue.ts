import type { Devices } from '@/src/devices';
import { memoOn } from '@/src/ranch/core';
import { PhotoQueue } from '@/src/store/photoQueue';
import type { RanchStore } from '@/src/store/types';

import { useDevices } from './useDevices';
import { useRanchStore } from './useRanch';

const queueOf = memoOn((store: RanchStore) => memoOn((devices: Devices) => new PhotoQueue(store, devices)));

/** The one photo queue of the open ranch. */
export function usePhotoQueue(): PhotoQueue {
  return queueOf(useRanchStore())(useDevices());
}
