import { useState, type ReactNode } from 'react';

import { ListLine, Section } from '@/components';
import type { Ranch } from '@/src/ranch/core';

import { useAttention } from './useAttention';

const FIRST_LINES = 4;
const MORE_LINES = 20;

export function NeedsAttention({ ranch }: { ranch: Ranch }): ReactNode {
  const items = useAttention(ranch);
  const [shown, setShown] = useState(FIRST_LINES);
  if (items.length === 0) return null;
  const more = { label: `${items.length - shown} more`, onPress: () => setShown(shown + MORE_LINES) };
  return (
    <Section title="Needs attention" action={items.length > shown ? more : undefined}>
      {items.slice(0, shown).map(({ key, ...line }) => (
        <ListLine key={key} chevron {...line} />
      ))}
    </Section>
  );
}
