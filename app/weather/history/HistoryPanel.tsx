import { useState, type ReactNode } from 'react';

import { useNavigator } from '@/app/navigation/routes';
import { RangeChip, usePresetRange } from '@/app/shared/RangeChip';
import { ChipBar, EmptyState, MenuChip, Notice, type Option } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { mayEditGauge, type Gauge } from '@/src/ranch/rain/gauges';
import { problemsOf } from '@/src/records/problems';
import type { Point } from '@/src/records/schemas/land';
import { roundPosition, weatherQuery } from '@/src/records/weather';

import { ConnectPrompt, HistoryResult } from './HistoryResult';
import { CUSTOM_POSITION, listLocationOptions, resolveLocation } from './locations';
import { PositionSheet } from './PositionSheet';
import { HISTORY_PRESETS } from './presets';
import { useHistoryCache } from './useHistoryCache';
import { useIsOffline } from './useWeatherHistory';

const ENTER_POSITION: Option = {
  value: 'enterPosition',
  label: 'Another position',
  detail: 'Where you are, or one you type',
  icon: 'crosshairs-gps',
};

interface Props {
  ranch: Ranch;
  /** A result of `getLocationValue`. */
  initialLocation?: string;
}

export function HistoryPanel({ ranch, initialLocation }: Props): ReactNode {
  const { cache } = useHistoryCache();
  const isOffline = useIsOffline();
  const dates = usePresetRange(ranch.today, HISTORY_PRESETS, 'Last 30 days');
  const [selection, setSelection] = useState<string | Point | undefined>(initialLocation);
  const [isSheetOpen, setSheetOpen] = useState(false);
  // The cache is one storage read, so a spinner would only flash.
  if (!cache) return null;

  const options = listLocationOptions(ranch);
  const location = resolveLocation(options, selection, cache[0]?.query);
  const customOptions = location?.value === CUSTOM_POSITION ? [location] : [];

  function renderContent(): ReactNode {
    if (location?.position) {
      const query = { ...roundPosition(location.position), start: dates.range.from, end: dates.range.to };
      const [problem] = Object.values(problemsOf(weatherQuery, query));
      return problem ? <Notice alert message={problem} /> : <HistoryResult ranch={ranch} query={query} />;
    }
    if (location?.gauge) return <MissingPosition ranch={ranch} gauge={location.gauge} />;
    if (isOffline) return <ConnectPrompt />;
    return (
      <EmptyState
        icon="map-marker-outline"
        title="Choose a place"
        message="See past rain and temperatures for a rain gauge, a mapped field or any position."
        actions={[{ label: 'Choose a position', onPress: () => setSheetOpen(true) }]}
      />
    );
  }

  return (
    <>
      <ChipBar>
        <MenuChip
          label="Place"
          icon="map-marker-outline"
          options={[ENTER_POSITION, ...customOptions, ...options]}
          value={location?.value ?? null}
          selected={false}
          onChange={(value) => (value === ENTER_POSITION.value ? setSheetOpen(true) : setSelection(value))}
        />
        <RangeChip {...dates} />
      </ChipBar>
      {renderContent()}
      {isSheetOpen && <PositionSheet onSubmit={setSelection} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

function MissingPosition({ ranch, gauge }: { ranch: Ranch; gauge: Gauge }): ReactNode {
  const navigator = useNavigator();
  const params = { location: gauge.name };
  const action = mayEditGauge(ranch, gauge)
    ? { label: 'Set its position', onPress: () => navigator.navigate('GaugeForm', params) }
    : { label: 'Add it with a reading', onPress: () => navigator.navigate('RainForm', params) };
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={`${gauge.name} has no position`}
      message="Weather history needs to know where the gauge stands."
      actions={[action]}
    />
  );
}
