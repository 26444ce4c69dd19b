import type { ReactNode } from 'react';

import { StatusCapsule } from '@/components';
import { useSync } from '@/src/hooks/useSync';

import { useNavigator } from '../navigation/routes';
import { syncWords } from '../sync/words';

export function SyncBadge(): ReactNode {
  const navigator = useNavigator();
  const { icon, label, alert } = useSync(syncWords);
  return <StatusCapsule icon={icon} label={label} alert={alert} onPress={() => navigator.navigate('Sync')} />;
}
