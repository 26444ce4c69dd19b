import type { Chute, Entry } from '@/src/ranch/chute/entry';
import type { Animal } from '@/src/ranch/herd/animal';

export interface SheetProps extends Chute {
  animal: Animal;
  entry: Entry;
  onChange(changes: Partial<Entry>): void;
  onClose(): void;
}
