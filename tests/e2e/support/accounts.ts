import { collection, getCount } from 'firebase/firestore/lite';

import { namedPorts } from '@/dev/emulators/forTests';
import { DEMO_PROJECT, LOOPBACK } from '@/dev/emulators/project';
import { asServer } from '@/dev/emulators/seed';

import { expect, type Phone } from '.';
import { answerDialog, openTab } from './actions';

export async function signOut(phone: Phone) {
  await openTab(phone, 'More', /^Sign out/);
  await answerDialog(phone, 'Sign out');
}

export async function fillBulkAdd(phone: Phone, headCount: number) {
  await openTab(phone, 'Herd');
  await phone.button('Bulk add').click();
  await phone.field('Prefix').fill('R');
  await phone.field('From').fill('1');
  await phone.field('To').fill(String(headCount));
}

/** Adds R1 to R`headCount`, one record each, and ends on the Herd tab. */
export async function addAnimals(phone: Phone, headCount: number) {
  await fillBulkAdd(phone, headCount);
  await phone.button(`Add ${headCount} head`).click();
  await expect(phone.button(/^R1 /)).toBeVisible();
}

export function countServerAnimals(ranchId: string) {
  return asServer(namedPorts(), async (firestore) => {
    const snapshot = await getCount(collection(firestore, 'ranches', ranchId, 'animals'));
    return snapshot.data().count;
  });
}

export async function requestPasswordReset(phone: Phone, email: string) {
  await phone.button('Forgot password?').click();
  await phone.field('Email').fill(email);
  await phone.button('Email me a link').click();
  await expect(phone.text('Check your email')).toBeVisible();
}

/** Opens the reset link that the Auth emulator holds for `email`, which revokes the user's tokens. */
export async function completePasswordReset(email: string, newPassword: string) {
  const authOrigin = `http://${LOOPBACK}:${namedPorts().auth}`;
  const response = await fetch(`${authOrigin}/emulator/v1/projects/${DEMO_PROJECT.projectId}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: { email: string; oobLink: string }[] };
  const { pathname, search } = new URL(oobCodes.find((code) => code.email === email)!.oobLink);
  // A token is revoked only if it was issued in an earlier second.
  const nextSecond = Math.ceil(Date.now() / 1000) * 1000;
  await expect.poll(Date.now).toBeGreaterThan(nextSecond);
  expect((await fetch(`${authOrigin}${pathname}${search}&newPassword=${newPassword}`)).ok).toBe(true);
}
