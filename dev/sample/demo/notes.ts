import type { Random } from '../random';

const SENTENCES = [
  'Gentle, and comes to the cake truck.',
  'Watch her in the alley: she kicks.',
  'Always first through the gate.',
  'Stays off by herself along the creek.',
  'Held her flesh well through the dry spell.',
  'A little short on the left hind; no swelling or heat.',
  'Back quarters are getting big. Look at the udder again at calving.',
  'Found on the wrong side of the north fence and walked back.',
  'Slicked off early this spring.',
  'Protective for the first week, so tag the calf from the pickup.',
  'Old wire cut on the brisket has healed clean.',
  'Teeth are still good.',
];

const LONG_NOTE_PROBABILITY = 0.08;

/** One or two sentences, and occasionally a log of up to about 2,500 characters. */
export function composeNote(random: Random): string {
  const sentenceCount = random.chance(LONG_NOTE_PROBABILITY) ? random.between(12, 50) : random.between(1, 2);
  const offset = random.between(0, SENTENCES.length - 1);
  return Array.from(
    { length: sentenceCount },
    (_, index) => SENTENCES[(offset + index) % SENTENCES.length],
  ).join(' ');
}
