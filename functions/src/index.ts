import { onSchedule } from 'firebase-functions/v2/scheduler';

import { purgeDueRanches } from './deletion';
import { deleteExpiredCounters } from './rateLimits';

export * from './crew';
export { requestDeletion } from './deletion';
export { getWeatherHistory } from './weather';

// A deployment whose app is given a `MediaStore` hands the same store to `purgeDueRanches` here.
export const purge = onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 1_800 }, async () => {
  await deleteExpiredCounters(Date.now());
  await purgeDueRanches(Date.now());
});
