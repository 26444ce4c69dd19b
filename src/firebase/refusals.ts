import { RequestFailed } from '@/src/auth/backend';
import { NOT_AN_EMAIL } from '@/src/auth/credentials';
import type { Problems } from '@/src/records/problems';

const WRONG_LOGIN = { password: 'That email and password don’t match. Check both, or reset your password.' };
const WEAK_PASSWORD = { password: 'Choose a password that is harder to guess.' };
const NO_ANSWER = { form: 'Can’t reach the server. This step needs signal: try again when you have some.' };
const UNEXPECTED = { form: 'That didn’t go through. Try again in a moment.' };

const PROBLEMS_BY_CODE: Record<string, Problems> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/invalid-email': { email: NOT_AN_EMAIL },
  'auth/email-already-in-use': { email: 'This email already has an account. Go back and sign in.' },
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/user-disabled': { form: 'This account has been turned off.' },
  'auth/too-many-requests': { form: 'Too many tries. Wait a few minutes, or reset your password.' },
  'auth/network-request-failed': NO_ANSWER,
  // The Functions SDK reports a request that never arrived as "internal".
  'functions/internal': NO_ANSWER,
  'functions/unavailable': NO_ANSWER,
  'functions/deadline-exceeded': NO_ANSWER,
};

/** For `catch`. The project's own functions word their refusals themselves. */
export function throwInPlainWords(error: { code?: string; details?: { problems?: Problems } }): never {
  throw new RequestFailed(error.details?.problems ?? PROBLEMS_BY_CODE[error.code ?? ''] ?? UNEXPECTED);
}
