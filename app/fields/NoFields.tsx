import type { ReactNode } from 'react';

import { EmptyState } from '@/components';

import { useNavigator } from '../navigation/routes';

export function NoFields(): ReactNode {
  const navigator = useNavigator();
  return (
    <EmptyState
      icon="map-outline"
      title="No fields yet"
      message="Add your pastures to see who grazes where, and how long each has rested."
      actions={[
        {
          icon: 'vector-polygon',
          label: 'Draw a field',
          onPress: () => navigator.navigate('FieldBoundary', {}),
        },
        { label: 'Add by area', onPress: () => navigator.navigate('FieldForm', {}) },
      ]}
    />
  );
}
