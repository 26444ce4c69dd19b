import type { ComponentProps, ReactNode } from 'react';

import { Page } from '@/components';

/** A tab's page, with the sync badge in its header. */
export function TabPage(props: Omit<ComponentProps<typeof Page>, 'actions' | 'tab'>): ReactNode {
  return <Page tab {...props} />;
}
