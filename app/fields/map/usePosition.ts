import { useState } from 'react';

import { useFeedback } from '@/components';
import type { PositionResult } from '@/src/devices';
import { useDevices } from '@/src/hooks/useDevices';

export type Position = Extract<PositionResult, { status: 'found' }>;

interface PositionRequest {
  isLocating: boolean;
  /** Resolves to undefined on failure, after showing the reason in a toast. */
  requestPosition(): Promise<Position | undefined>;
}

const FAILURE_MESSAGES = {
  denied: 'Location is off for Headgate. Use the map by hand, or allow it in Settings.',
  unavailable: 'Can’t find where you are. Use the map by hand, or try again under open sky.',
};

export function usePosition(): PositionRequest {
  const { location } = useDevices();
  const { toast } = useFeedback();
  const [isLocating, setLocating] = useState(false);

  async function requestPosition(): Promise<Position | undefined> {
    setLocating(true);
    const result = await location.current().finally(() => setLocating(false));
    if (result.status === 'found') return result;
    toast({ message: FAILURE_MESSAGES[result.status] });
    return undefined;
  }

  return { isLocating, requestPosition };
}
