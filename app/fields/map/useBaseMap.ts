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

/** Selects the tile map if the device has one and is online, unless the user has switched to the plan. */
export function useBaseMap(): BaseMap {
  const { TileMap } = useDevices();
  const isOnline = useSync((status) => status.connection === 'online');
  const { prefersPlan } = usePreference();
  const hasTiles = TileMap !== undefined && isOnline;
  return {
    TileMap: hasTiles && !prefersPlan ? TileMap : undefined,
    toggleTiles: hasTiles ? togglePreference : undefined,
  };
}
