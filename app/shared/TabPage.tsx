import type { ComponentProps, ReactNode } from 'react';

import { Page } from '@/components';

import { SyncBadge } from './SyncBadge';

/** A tab's page, with the sync badge in its header. */
export function TabPage({ actions, ...props }: Omit<ComponentProps<typeof Page>, 'tab'>): ReactNode {
  return (
    <Page
      tab
      actions={
        <>
          {actions}
          <SyncBadge />
        </>
      }
      {...props}
    />
  );
}
