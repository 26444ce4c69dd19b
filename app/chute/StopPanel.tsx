import type { ReactNode } from 'react';

import { ActionButton, Inline, Notice, Text } from '@/components';
import type { Chute, Entry } from '@/src/ranch/chute/entry';
import type { Flow, FlowInput } from '@/src/ranch/chute/flow';
import { animalInChute } from '@/src/ranch/chute/visit';
import { scannedAnimal } from '@/src/ranch/herd/identity';
import { callName } from '@/src/ranch/herd/words';

import type { Send } from './chuteDesk';

interface Props extends Chute {
  flow: Flow;
  send: Send;
}

interface Asking {
  title: string;
  message: string;
  answers: [label: string, input: FlowInput][];
}

export function nameOfEntry({ ranch, working }: Chute, entry: Entry | undefined): string {
  const animal = entry && animalInChute(ranch, working, entry);
  return animal ? callName(animal) : 'the animal';
}

function askingOf(chute: Chute, { stop, entry, failure, outbox }: Flow): Asking | undefined {
  const name = nameOfEntry(chute, failure ? outbox[0] : entry);
  if (failure)
    return {
      title: `${name} is not saved.`,
      message: failure,
      answers: [[`Give up on ${name}`, { type: 'settled' }]],
    };
  switch (stop?.why) {
    case undefined:
      return undefined;
    case 'problem':
      return { title: `${name} is not saved.`, message: stop.message, answers: [] };
    case 'questions': {
      const [title = '', ...rest] = stop.questions.flatMap((question) => [question.title, question.message]);
      return {
        title,
        message: rest.join(' '),
        answers: [['Save anyway', { type: 'save', confirmed: true }]],
      };
    }
    case 'scan': {
      const next = scannedAnimal(chute.ranch, stop.eid);
      return {
        title: `${name} is not saved yet.`,
        message: next
          ? `The reader has sent ${callName(next)}.`
          : `The reader has sent a new EID, ${stop.eid}.`,
        answers: [
          [`Save ${name}`, { type: 'save' }],
          next
            ? [`Skip ${name}`, { type: 'release' }]
            : [`Give it to ${name}`, { type: 'stay', takeEid: true }],
        ],
      };
    }
  }
}

/** Asks in place, since a dialog would take the keys and the reader away. */
export function StopPanel({ flow, send, ...chute }: Props): ReactNode {
  const asking = askingOf(chute, flow);
  if (!asking) return null;
  return (
    <>
      <Notice alert title={asking.title} message={asking.message} />
      <Inline>
        {asking.answers.map(([label, input]) => (
          <ActionButton key={label} look="outline" label={label} onPress={() => send(input)} />
        ))}
      </Inline>
    </>
  );
}

/** What was keyed or scanned ahead, so that the crew sees it is not lost. */
export function KeptForNext({ ranch, flow }: Pick<Props, 'ranch' | 'flow'>): ReactNode {
  const strokes = flow.held.map((stroke) => {
    if (stroke.type === 'key') return stroke.character;
    const animal = scannedAnimal(ranch, stroke.text);
    return ` ${animal ? callName(animal) : stroke.text} (scanned) `;
  });
  const kept = [flow.entry ? flow.query : '', ...strokes].join('').trim();
  return kept ? (
    <Text variant="detail" tone="muted">
      Kept for the next animal: {kept}
    </Text>
  ) : null;
}
