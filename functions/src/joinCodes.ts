import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@/src/records/accounts';
import type { Id } from '@/src/records/ids';

import { inviteOf, joinCodes } from './admin';

function randomCode(): string {
  const character = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  return Array.from({ length: JOIN_CODE_LENGTH }, character).join('');
}

/** Gives the ranch a code that no ranch holds. It reads, so call it before the transaction's other writes. */
export async function replaceJoinCode(
  transaction: Transaction,
  ranchId: Id,
  draw = randomCode,
): Promise<string> {
  const former = (await transaction.get(inviteOf(ranchId))).data();
  let joinCode = draw();
  while ((await transaction.get(joinCodes.doc(joinCode))).exists) joinCode = draw();

  if (former) transaction.delete(joinCodes.doc(former.joinCode));
  transaction.create(joinCodes.doc(joinCode), { ranchId });
  transaction.set(inviteOf(ranchId), { joinCode });
  return joinCode;
}
