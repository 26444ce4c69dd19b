import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { useRanch } from '@/src/hooks/useRanch';

import { HistoryPanel } from './HistoryPanel';
import { getLocationValue } from './locations';

export function WeatherHistoryScreen({ route }: ScreenProps<'WeatherHistory'>): ReactNode {
  const ranch = useRanch();
  return (
    <StackPage hasInputs={false} title="Weather history">
      <HistoryPanel ranch={ranch} initialLocation={getLocationValue(route.params)} />
    </StackPage>
  );
}
