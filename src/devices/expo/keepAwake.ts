import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

export function keepAwake(): () => void {
  const tag = `hold-${++holds}`;
  // Android rejects both calls once the activity is gone, when there is no screen left to hold.
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
