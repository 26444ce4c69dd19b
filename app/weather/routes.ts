import type { Id } from '@/src/records/ids';

export type WeatherRoutes = {
  RainForm: { id?: Id; location?: string };
  Gauge: { location: string };
  GaugeForm: { location: string };
  WeatherHistory: { location: string } | { fieldId: Id };
};
