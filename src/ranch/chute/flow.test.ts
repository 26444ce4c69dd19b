import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { eidOf, penCalves, startWorking } from '@/dev/sample/chuteDay';
import { createDraft } from '@/dev/sample/draft';

import { advance, IDLE_FLOW, type FlowInput } from './flow';
import type { Setup } from './workings';

const keys = (text: string | number) =>
  [...String(text)].map((character): FlowInput => ({ type: 'key', character }));
const scan = (tag: number): FlowInput => ({ type: 'scan', text: `LA 982 ${eidOf(tag).slice(3)}` });
const SAVE: FlowInput = { type: 'save' };

function atChute(setup?: Partial<Setup>) {
  const draft = createDraft({ today: '2026-10-15' });
  const pen = penCalves(draft, 8);
  const chute = startWorking(draft, pen, setup);
  const desk = {
    pen,
    flow: IDLE_FLOW,
    send(...inputs: (FlowInput | FlowInput[])[]) {
      for (const input of inputs.flat()) desk.flow = advance(chute(), desk.flow, input);
    },
    inChute: () => [draft.ranch.animal(desk.flow.entry?.animalId)?.tag, desk.flow.entry?.weight],
    sent: () => desk.flow.outbox.map(({ animalId, weight }) => [draft.ranch.animal(animalId)?.tag, weight]),
  };
  return desk;
}

describe('keys at the chute', () => {
  it('never pick an animal by themselves', () => {
    const desk = atChute();
    desk.send(keys(601));
    expect(desk.flow).toMatchObject({ query: '601' });
    expect(desk.flow.entry).toBeUndefined();
  });

  it('begin the next tag while the last animal is still being stored', () => {
    const desk = atChute();
    desk.send(keys(601), { type: 'pick', animalId: desk.pen.calves[0]! }, keys(562), SAVE, SAVE, keys(60));
    expect(desk.sent()).toEqual([['601', '562']]);
    expect(desk.flow.query).toBe('60');
  });

  it('wait out a question, and then go to the next animal', () => {
    const desk = atChute();
    desk.send(scan(601), keys(1562), SAVE, scan(602), keys(540));
    expect(desk.flow.stop?.why).toBe('questions');
    expect(desk.inChute()).toEqual(['601', '1562']);
    desk.send({ type: 'stay' }, Array(4).fill({ type: 'backspace' }), keys(562), SAVE);
    expect(desk.sent()).toEqual([['601', '562']]);
    expect(desk.inChute()).toEqual(['602', '540']);
  });

  it('can’t confirm a question by a second Save, or a refusal at all', () => {
    const desk = atChute();
    desk.send(scan(601), keys(1562), SAVE, SAVE);
    expect(desk.sent()).toEqual([]);
    desk.send({ type: 'stay' }, keys(0), SAVE, { type: 'save', confirmed: true });
    expect(desk.flow.stop).toEqual({
      why: 'problem',
      message: expect.stringContaining('at most 4,409 lb'),
    });
    expect(desk.sent()).toEqual([]);
  });

  it('are days bred at a preg check with no scale, which makes her bred', () => {
    const desk = atChute({ weigh: false, pregCheck: true, products: [] });
    desk.send(scan(602), keys(120), SAVE);
    expect(desk.flow.outbox).toMatchObject([{ result: 'bred', daysBred: '120', weight: '' }]);
  });

  it('are kept for the next tag when this animal takes no figure', () => {
    const desk = atChute({ weigh: false, products: [] });
    desk.send(scan(601), keys(60), SAVE, keys(2));
    expect(desk.sent()).toEqual([['601', '']]);
    expect(desk.flow.query).toBe('602');
  });

  it('wait while a save has failed, and lose nothing', () => {
    const desk = atChute();
    desk.send(
      scan(601),
      keys(562),
      SAVE,
      scan(602),
      keys(5),
      { type: 'failed', message: 'Full' },
      keys(40),
      SAVE,
    );
    expect(desk.inChute()).toEqual(['602', '5']);
    desk.send({ type: 'retry' });
    expect(desk.sent()).toEqual([['601', '562']]);
    expect(desk.inChute()).toEqual(['602', '540']);
  });
});

describe('a reader', () => {
  it('may send the animal in the chute again and again', () => {
    const desk = atChute();
    desk.send(scan(601), keys(5), scan(601), keys(62), scan(601));
    expect(desk.inChute()).toEqual(['601', '562']);
    expect(desk.flow.stop).toBeUndefined();
  });

  it('stops the chute when the next animal comes before Save', () => {
    const desk = atChute();
    desk.send(scan(601), keys(562), scan(602), keys(540));
    expect(desk.inChute()).toEqual(['601', '562']);
    desk.send(SAVE);
    expect(desk.sent()).toEqual([['601', '562']]);
    expect(desk.inChute()).toEqual(['602', '540']);
  });

  it('can catch a neighbour in the alley without taking the weight', () => {
    const desk = atChute();
    desk.send(scan(601), keys(5), scan(602), keys(6), scan(602), keys(2), { type: 'stay' });
    expect(desk.inChute()).toEqual(['601', '562']);
    expect(desk.flow.held).toEqual([]);
  });

  it('gives an unknown EID to the animal picked next, or to the one in the chute', () => {
    const desk = atChute();
    desk.send(scan(900), keys(601), { type: 'pick', animalId: desk.pen.calves[0]! });
    expect(desk.flow.entry?.externalId).toBe(eidOf(900));
    desk.send(scan(901), { type: 'stay', takeEid: true });
    expect(desk.flow.entry?.externalId).toBe(eidOf(901));
  });

  it('says when a read is cut short, and takes a scale’s weight', () => {
    const desk = atChute();
    desk.send({ type: 'scan', text: '000000000601' });
    expect(desk.flow).toMatchObject({ query: '', misread: '000000000601' });
    desk.send(scan(601), { type: 'scan', text: '562.5' });
    expect(desk.inChute()).toEqual(['601', '562.5']);
    expect(desk.flow.misread).toBeUndefined();
  });

  it('gives every weight to its own animal, however late the crew looks up', () => {
    const head = fc.record({
      lb: fc.integer({ min: 100, max: 1200 }),
      saves: fc.boolean(),
      looksUp: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(head, { minLength: 1, maxLength: 8 }), (run) => {
        const desk = atChute();
        const answer = () => {
          while (desk.flow.stop) desk.send({ type: 'save', confirmed: true });
        };
        run.forEach(({ lb, saves, looksUp }, index) => {
          desk.send(scan(601 + index), keys(lb), saves ? SAVE : []);
          if (looksUp) answer();
        });
        while (desk.flow.entry) desk.send({ type: 'save', confirmed: true });
        expect(desk.sent()).toEqual(run.map(({ lb }, index) => [`${601 + index}`, `${lb}`]));
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});
