import type { Draft } from '@/dev/sample/draft';
import type { Backend } from '@/src/auth/backend';

const waitForever = () => new Promise<never>(() => {});
const ignoreSubscription = () => () => {};

/** Calls `callback` on the next tick, as a snapshot listener would be. Returns the unsubscribe function. */
function scheduleCallback(callback: () => void) {
  const timer = setTimeout(callback);
  return () => clearTimeout(timer);
}

/** Authenticates any user as the owner of `draft` and serves its records. Other requests never resolve. */
export function createFakeBackend(draft: Draft): Backend {
  const records = draft.documents();
  const listDocuments = (kind: string) =>
    records.filter((record) => record.kind === kind).map((record) => record.document);
  return {
    signIn: async ({ email }) => ({ userId: draft.userIds.owner, email }),
    signUp: waitForever,
    sendPasswordReset: waitForever,
    signOut: waitForever,
    call: waitForever,
    getWeatherHistory: waitForever,
    watchAccount: ignoreSubscription,
    watchJoinCode: ignoreSubscription,
    watchDeletion: ignoreSubscription,
    watchPointer: (_userId, listener) =>
      scheduleCallback(() => listener({ ranchId: 'ranch', role: 'owner' })),
    watchSettings: (_ranchId, listener) => scheduleCallback(() => listener(draft.settings)),
    ranchServer: () => ({
      write: waitForever,
      read: waitForever,
      redial: async () => {},
      count: async (kind) => listDocuments(kind).length,
      time: async () => Date.now() * 1000,
      watch: (kind, cursor, { onPage }) =>
        scheduleCallback(() => onPage({ documents: cursor ? [] : listDocuments(kind), isFull: false })),
    }),
  };
}
