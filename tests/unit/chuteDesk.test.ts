import { expect, test } from 'vitest';

import { createChuteDesk, type ChuteDesk } from '@/app/chute/chuteDesk';
import { create } from '@/src/ranch/core';

import { cow, crew, MINUTE } from './store/support';

const HAPTICS = { tick() {}, warn() {} };

/** An offline phone with two calves and an open working. */
async function setUpChute() {
  const { owner: phone, pass, wait } = await crew();
  phone.line.set({ signal: 'cut' });
  const working = { name: 'Fall', date: phone.ranch.today, weigh: true, pregCheck: false };
  await phone.save(
    'Setup',
    cow('601'),
    cow('602'),
    create('workings', 'fall', { ...working, products: [], tasks: [] }),
  );

  async function openDesk() {
    const desk = createChuteDesk(phone.store, HAPTICS, 'fall');
    await wait(desk.recall());
    return desk;
  }

  /** Returns as soon as the desk reports the save, or the app is killed. */
  async function weighAnimal(desk: ChuteDesk, animalId: string) {
    desk.send({ type: 'pick', animalId });
    for (const character of '200') desk.send({ type: 'key', character });
    desk.send({ type: 'save' });
    await pass(MINUTE, () => !phone.isRunning || desk.state.getState().flow.outbox.length === 0);
  }

  async function getUndoTargetAfterRestart() {
    await phone.restart();
    return (await openDesk()).state.getState().stored.at(-1)?.entry.animalId;
  }

  return { phone, wait, desk: await openDesk(), weighAnimal, getUndoTargetAfterRestart };
}

test('Undo survives a kill immediately after the save is reported', async () => {
  const { desk, weighAnimal, getUndoTargetAfterRestart } = await setUpChute();
  await weighAnimal(desk, '601');
  await weighAnimal(desk, '602');
  expect(await getUndoTargetAfterRestart()).toBe('602');
});

test('an undone animal is not offered for Undo after an immediate kill', async () => {
  const { desk, wait, weighAnimal, getUndoTargetAfterRestart } = await setUpChute();
  await weighAnimal(desk, '601');
  // Any key ends the double-tap guard that follows Save.
  desk.send({ type: 'key', character: '6' });
  await wait(desk.undo());
  expect(await getUndoTargetAfterRestart()).toBeUndefined();
});

test('Undo does not offer an earlier animal when the last one was stored without its Undo state', async () => {
  const { phone, desk, weighAnimal, getUndoTargetAfterRestart } = await setUpChute();
  await weighAnimal(desk, '601');
  phone.store.phoneNotes.set = () => Promise.reject(new Error('The disk is full.'));
  await weighAnimal(desk, '602');
  expect(await getUndoTargetAfterRestart()).toBeUndefined();
  expect(phone.ranch.all('weights').map(({ animalId }) => animalId)).toEqual(['601', '602']);
});
