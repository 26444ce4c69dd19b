import { useState, type ReactNode } from 'react';

import { ChoiceChips } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';

import { TabPage } from '../shared/TabPage';
import { GaugesPanel } from './GaugesPanel';
import { HistoryPanel } from './history/HistoryPanel';

const PANELS = [
  { value: 'gauges', label: 'Rain gauges' },
  { value: 'history', label: 'History' },
] as const;

export function WeatherScreen(): ReactNode {
  const ranch = useRanch();
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('gauges');
  return (
    <TabPage hasInputs={false} title="Weather">
      <ChoiceChips label="Show" hideLabel options={PANELS} value={panel} onChange={setPanel} />
      {panel === 'gauges' ? <GaugesPanel ranch={ranch} /> : <HistoryPanel ranch={ranch} />}
    </TabPage>
  );
}
