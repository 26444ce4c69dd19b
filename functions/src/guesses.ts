import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { createHash } from 'node:crypto';

import type { Id } from '@/src/records/ids';
import { counted } from '@/src/records/text';

import { db } from './admin';
import { refusal } from './callable';

const MINUTE = 60_000;
const WINDOW = 15 * MINUTE;
const WRONG_PER_ACCOUNT = 5;
/** Accounts cost nothing to make, so a network address has a limit too. A whole crew may share one. */
const WRONG_PER_ADDRESS = 30;

const tallies = db.collection('wrongGuesses') as CollectionReference<{ count: number; until: number }>;

/** Google's front end adds the caller's address last. Whatever comes before it, the caller wrote. */
function addressOf(request: CallableRequest): string | undefined {
  return request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
}

/** Refuses a caller who has guessed wrong too often. Returns how to count one more wrong guess. */
export async function admitGuess(
  transaction: Transaction,
  userId: Id,
  request: CallableRequest,
): Promise<() => void> {
  const now = Date.now();
  const address = addressOf(request);
  const guessers = [{ name: userId, limit: WRONG_PER_ACCOUNT }];
  if (address) guessers.push({ name: address, limit: WRONG_PER_ADDRESS });

  const counters: (() => void)[] = [];
  for (const { name, limit } of guessers) {
    const reference = tallies.doc(createHash('sha256').update(name).digest('hex'));
    const stored = (await transaction.get(reference)).data();
    const { count, until } = stored && stored.until > now ? stored : { count: 0, until: now + WINDOW };
    if (count >= limit) {
      const wait = counted(Math.ceil((until - now) / MINUTE), 'minute');
      throw refusal('resource-exhausted', { code: `Too many wrong codes. Try again in ${wait}.` });
    }
    counters.push(() => transaction.set(reference, { count: count + 1, until }));
  }
  return () => counters.forEach((countOne) => countOne());
}

export async function forgetOldGuesses(now: number): Promise<void> {
  const old = await tallies.where('until', '<=', now).get();
  await Promise.all(old.docs.map((tally) => tally.ref.delete()));
}
