import { useMemo, useState } from 'react';

import type { Ranch } from '@/src/ranch/core';
import type { Animal } from '@/src/ranch/herd/animal';
import {
  EVERY_ANIMAL,
  filterHerd,
  sortHerd,
  type HerdFilter,
  type HerdOrder,
} from '@/src/ranch/herd/listing';
import { countMatches, searchAnimals } from '@/src/ranch/herd/search';

export interface Listing {
  query: string;
  order: HerdOrder;
  /** Changes whenever the query, filter or order does. */
  view: string;
  matches: readonly Animal[];
  /** How many pass the filter, whatever the search. */
  total: number;
  hiddenMatches: number;
  setQuery(query: string): void;
  setOrder(order: HerdOrder): void;
  clearFilter(): void;
}

/** The search, filters and order of a list of animals. */
export function useListing(
  ranch: Ranch,
  animals: readonly Animal[],
  filter: HerdFilter,
  setFilter: (filter: HerdFilter) => void,
  firstQuery = '',
): Listing {
  const [query, setQuery] = useState(firstQuery);
  const [order, setOrder] = useState<HerdOrder>('');
  const { shown, hidden } = useMemo(() => {
    const sides = filterHerd(ranch, animals, filter);
    return { ...sides, shown: sortHerd(ranch, sides.shown, order) };
  }, [ranch, animals, filter, order]);
  return {
    query,
    order,
    view: JSON.stringify([query, filter, order]),
    matches: searchAnimals(shown, query),
    total: shown.length,
    hiddenMatches: countMatches(hidden, query),
    setQuery,
    setOrder,
    clearFilter: () => setFilter(EVERY_ANIMAL),
  };
}
