import { startWeatherStandIn } from '@/dev/weather/standIn';

/** A local server that takes the place of an outside service which the Cloud Functions call. */
export interface StandIn {
  /** The settings that point the functions at it. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

/** Started with every set of emulators, for development and tests alike. */
export const STAND_INS: (() => Promise<StandIn>)[] = [startWeatherStandIn];
