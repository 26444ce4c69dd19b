import type { ReactNode } from 'react';

import { ChipBar, MenuChip, type Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { NO_GROUP, type HerdFilter } from '@/src/ranch/herd/listing';
import { usualSpecies } from '@/src/ranch/herd/usual';
import { STATUS_WORDS } from '@/src/ranch/herd/words';
import { HERD_STATUSES } from '@/src/records/schemas/herd';

import { groupOptions, sexOptions, SPECIES_OPTIONS } from '../herdOptions';

const any = (label: string): Option<''> => ({ value: '', label });

const STATUSES = [
  ...[...HERD_STATUSES, 'reference' as const].map((value) => ({ value, label: STATUS_WORDS[value] })),
  any('Any status'),
];

const FLAGS: Option<HerdFilter['flag']>[] = [
  any('All animals'),
  { value: 'hold', label: 'On hold' },
  { value: 'bred', label: 'Bred' },
  { value: 'open', label: 'Open' },
  { value: 'toCull', label: 'To cull' },
  { value: 'young', label: 'Under a year' },
];

interface Props {
  ranch: Ranch;
  filter: HerdFilter;
  onChange(filter: HerdFilter): void;
  children?: ReactNode;
}

export function FilterChips({ ranch, filter, onChange, children }: Props): ReactNode {
  const change = (part: Partial<HerdFilter>): void => onChange({ ...filter, ...part });
  return (
    <ChipBar scroll>
      <MenuChip
        label="Status"
        options={STATUSES}
        value={filter.status}
        onChange={(status) => change({ status })}
      />
      <MenuChip
        label="Group"
        options={[any('Any group'), ...groupOptions(ranch), { value: NO_GROUP, label: 'No group' }]}
        value={filter.groupId}
        onChange={(groupId) => change({ groupId })}
      />
      <MenuChip
        label="Sex"
        options={[any('Any sex'), ...sexOptions(filter.species || usualSpecies(ranch))]}
        value={filter.sex}
        onChange={(sex) => change({ sex })}
      />
      <MenuChip
        label="Species"
        options={[any('Any species'), ...SPECIES_OPTIONS]}
        value={filter.species}
        onChange={(species) => change({ species })}
      />
      <MenuChip label="Show only" options={FLAGS} value={filter.flag} onChange={(flag) => change({ flag })} />
      {children}
    </ChipBar>
  );
}
