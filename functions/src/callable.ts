import type { Transaction } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';

import type { Membership } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';
import { problemsOf, type Problems } from '@/src/records/problems';

import { pointers } from './admin';

/** The app shows `problems` as they are, each beside its field. */
export function refusal(code: FunctionsErrorCode, problems: Problems): HttpsError {
  return new HttpsError(code, Object.values(problems).join(' '), { problems });
}

/** A function for signed-in users, whose input has passed `schema`. */
export function callable<Input, Result>(
  schema: z.ZodType<Input>,
  handle: (userId: Id, input: Input, request: CallableRequest) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  return onCall((request) => {
    if (!request.auth) throw refusal('unauthenticated', { form: 'Sign in again, then try once more.' });
    const input = schema.safeParse(request.data);
    if (!input.success) throw refusal('invalid-argument', problemsOf(schema, request.data));
    return handle(request.auth.uid, input.data, request);
  });
}

/** A pointer ends in the same transaction as a removal or a deletion, so it alone settles this. */
export async function membershipOf(userId: Id, transaction?: Transaction): Promise<Membership | undefined> {
  const reference = pointers.doc(userId);
  const pointer = (await (transaction ? transaction.get(reference) : reference.get())).data();
  return pointer?.ended ? undefined : pointer;
}

export async function requireMember(userId: Id, transaction?: Transaction): Promise<Membership> {
  const membership = await membershipOf(userId, transaction);
  if (!membership) throw refusal('permission-denied', { form: 'Only a ranch’s crew can do this.' });
  return membership;
}

export async function requireOwner(userId: Id, transaction: Transaction): Promise<Membership> {
  const membership = await membershipOf(userId, transaction);
  if (membership?.role !== 'owner')
    throw refusal('permission-denied', { form: 'Only the owner can do this.' });
  return membership;
}
