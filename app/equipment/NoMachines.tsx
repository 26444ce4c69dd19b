import type { ReactNode } from 'react';

import { EmptyState } from '@/components';

export function NoMachines({ onAdd }: { onAdd(): void }): ReactNode {
  return (
    <EmptyState
      icon="tractor"
      title="No equipment yet"
      message="Add a tractor, truck or pump to keep its service log and see when work is due."
      actions={[{ icon: 'plus', label: 'Add machine', onPress: onAdd }]}
    />
  );
}
