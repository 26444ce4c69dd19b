import { useState } from 'react';
import { create } from 'zustand';

import type { TileMap } from '@/src/devices';
import { useDevices } from '@/src/hooks/useDevices';
import { useSync } from '@/src/hooks/useSync';

interface BaseMap {
  /** Undefined when the SVG plan is in use. */
  TileMap: TileMap | undefined;
  /** Undefined when tiles are unavailable. */
  toggleTiles: (() => void) | undefined;
}

/** Shared by all maps until the app restarts. */
const usePreference = create(() => ({ prefersPlan: false }));

function togglePreference(): void {
  usePreference.setState(({ prefersPlan }) => ({ prefersPlan: !prefersPlan }));
}

/** Keeps its last value while reconnecting, so that the map does not switch back and forth. */
function useIsOnline(): boolean {
  const connection = useSync((status) => status.connection);
  const [wasOnline, setWasOnline] = useState(connection === 'online');
  const isOnline = connection === 'connecting' ? wasOnline : connection === 'online';
  if (isOnline !== wasOnline) setWasOnline(isOnline);
  return isOnline;
}

/** Selects the tile map if the device has one and is online, unless the user has switched to the plan. */
export function useBaseMap(): BaseMap {
  const { TileMap } = useDevices();
  const isOnline = useIsOnline();
  const { prefersPlan } = usePreference();
  const hasTiles = TileMap !== undefined && isOnline;
  return {
    TileMap: hasTiles && !prefersPlan ? TileMap : undefined,
    toggleTiles: hasTiles ? togglePreference : undefined,
  };
}
