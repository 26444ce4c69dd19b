import {
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { createHash } from 'node:crypto';

import type { Id } from '@/src/records/ids';
import type { Problems } from '@/src/records/problems';
import { counted } from '@/src/records/text';

import { db } from './admin';
import { refusal } from './callable';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface RateLimit {
  windowMs: number;
  maxPerAccount: number;
  /** Accounts are free to create, so a network address has a limit too. A whole crew may share one. */
  maxPerAddress: number;
  formatProblems(delay: string): Problems;
}

const RATE_LIMITS = {
  wrongJoinCodes: {
    windowMs: 15 * MINUTE_MS,
    maxPerAccount: 5,
    maxPerAddress: 30,
    formatProblems: (delay) => ({ code: `Too many wrong codes. Try again in ${delay}.` }),
  },
  weatherYears: {
    windowMs: 24 * HOUR_MS,
    maxPerAccount: 100,
    maxPerAddress: 200,
    formatProblems: (delay) => ({
      form: `That’s more weather history than you can look up in one day. Try again in ${delay}.`,
    }),
  },
} satisfies Record<string, RateLimit>;

type LimitName = keyof typeof RATE_LIMITS;

/** Usage within a fixed window that ends at `until`, in epoch milliseconds. */
interface Counter {
  count: number;
  until: number;
}

const counters = db.collection('rateLimits') as CollectionReference<Counter>;

/** `caller` is a user id or a network address. Only its hash is stored. */
export function getCounterReference(limitName: LimitName, caller: string): DocumentReference<Counter> {
  return counters.doc(createHash('sha256').update(`${limitName}:${caller}`).digest('hex'));
}

/** Google's front end appends the caller's address. Earlier entries in the header are client-supplied. */
function getCallerAddress(request: CallableRequest): string | undefined {
  return request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
}

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? counted(Math.ceil(delayMs / HOUR_MS), 'hour')
    : counted(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

interface Usage {
  limitName: LimitName;
  userId: Id;
  request: CallableRequest;
  amount?: number;
}

/** Throws if `amount` would exceed the account's or the address's limit. Returns a function that records it. */
export async function checkRateLimit(
  transaction: Transaction,
  { limitName, userId, request, amount = 1 }: Usage,
): Promise<() => void> {
  const { windowMs, maxPerAccount, maxPerAddress, formatProblems } = RATE_LIMITS[limitName];
  const now = Date.now();
  const address = getCallerAddress(request);
  const quotas = [{ caller: userId, maxCount: maxPerAccount }];
  if (address) quotas.push({ caller: address, maxCount: maxPerAddress });

  const updates = new Map<DocumentReference<Counter>, Counter>();
  for (const { caller, maxCount } of quotas) {
    const reference = getCounterReference(limitName, caller);
    const stored = (await transaction.get(reference)).data();
    const { count, until } = stored && stored.until > now ? stored : { count: 0, until: now + windowMs };
    if (count + amount > maxCount) {
      throw refusal('resource-exhausted', formatProblems(formatDelay(until - now)));
    }
    updates.set(reference, { count: count + amount, until });
  }
  return () => updates.forEach((counter, reference) => transaction.set(reference, counter));
}

export async function deleteAccountCounters(userId: Id): Promise<void> {
  const limitNames = Object.keys(RATE_LIMITS) as LimitName[];
  await Promise.all(limitNames.map((limitName) => getCounterReference(limitName, userId).delete()));
}

/** A request can renew `counter` between the query and the deletion. */
async function deleteUnchangedCounter(counter: QueryDocumentSnapshot<Counter>): Promise<void> {
  await counter.ref.delete({ lastUpdateTime: counter.updateTime }).catch((error: { code?: GrpcStatus }) => {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  });
}

export async function deleteExpiredCounters(now: number): Promise<void> {
  const expired = await counters.where('until', '<=', now).get();
  await Promise.all(expired.docs.map(deleteUnchangedCounter));
}
