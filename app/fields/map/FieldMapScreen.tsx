import type { ReactNode } from 'react';

import { ActionButton } from '@/components';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { useRanch } from '@/src/hooks/useRanch';

import { GrazingMap } from './GrazingMap';

export function FieldMapScreen({ route, navigation }: ScreenProps<'FieldMap'>): ReactNode {
  const ranch = useRanch();
  return (
    <StackPage
      hasInputs={false}
      title="Map"
      scroll={false}
      footerRule={false}
      footer={
        <ActionButton
          look="outline"
          icon="vector-polygon"
          label="Draw a field"
          onPress={() => navigation.navigate('FieldBoundary', {})}
        />
      }
    >
      <GrazingMap
        ranch={ranch}
        focusField={ranch.get('fields', route.params.fieldId)}
        onPress={(id) => id && navigation.navigate('Field', { id })}
      />
    </StackPage>
  );
}
