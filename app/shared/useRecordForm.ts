import { useState } from 'react';

import { useEntryForm, type EntryForm } from '@/components';

/** A form for `FormPage`. Its starting values are read once, so a sync never changes what is being typed. */
export function useRecordForm<Values extends object>(startingValues: () => Values): EntryForm<Values> {
  const [defaultValues] = useState(startingValues);
  return useEntryForm({ defaultValues });
}
