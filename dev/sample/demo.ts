import { createDraft, type Draft, type DraftOptions } from './draft';

export interface DemoOptions extends DraftOptions {
  /** Past and present. */
  animals?: number;
}

export function demoRanch({ animals = 500, ...options }: DemoOptions): Draft {
  const draft = createDraft(options);
  const groupId = draft.add('groups', { name: 'Main herd' }).id;
  for (let number = 1; number <= animals; number++)
    draft.addAnimal(String(number), { breed: 'Angus', groupId });
  return draft;
}
