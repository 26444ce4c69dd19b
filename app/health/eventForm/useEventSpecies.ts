import { useSelector } from '@tanstack/react-form';

import { usualSpecies } from '@/src/ranch/herd/usual';
import type { Species } from '@/src/records/schemas/herd';

import type { FieldGroupProps } from './values';

/** The species for the form's labels: the first selected animal's, or else the ranch's most common. */
export function useEventSpecies({ form, ranch }: FieldGroupProps): Species {
  const animalId = useSelector(form.store, ({ values }) => values.animalIds[0]);
  return ranch.animal(animalId)?.species ?? usualSpecies(ranch);
}
