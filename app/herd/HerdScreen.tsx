import { useState, type ReactNode } from 'react';

import { EmptyState, Waiting, type Action } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';

import { useNavigator, type TabProps } from '../navigation/routes';
import { TabPage } from '../shared/TabPage';
import { HerdList } from './HerdList';

export function HerdScreen({ route: { params } }: TabProps<'Herd'>): ReactNode {
  const ranch = useRanch();
  const navigator = useNavigator();
  // The list keeps its place until a link asks for another view of the herd.
  const [visit, setVisit] = useState({ params, number: 0 });
  if (params && params !== visit.params) setVisit({ params, number: visit.number + 1 });

  if (ranch.animals().length > 0) return <HerdList key={visit.number} ranch={ranch} {...visit.params} />;
  if (!ranch.loaded) {
    return (
      <TabPage title="Herd">
        <Waiting label="Reading your records" />
      </TabPage>
    );
  }
  const importAction: Action = {
    label: 'Import a spreadsheet',
    icon: 'file-import-outline',
    onPress: () => navigator.navigate('Import'),
  };
  return (
    <TabPage title="Herd">
      <EmptyState
        icon="cow"
        title="No animals yet"
        message="Add one, or a whole run of tags at once. It all works without signal."
        actions={[
          { label: 'Add animal', icon: 'plus', onPress: () => navigator.navigate('AnimalForm', {}) },
          { label: 'Bulk add', icon: 'playlist-plus', onPress: () => navigator.navigate('BulkAdd') },
          ...(ranch.role === 'owner' ? [importAction] : []),
        ]}
      />
    </TabPage>
  );
}
