import type { Id } from '@/src/records/ids';

export type WeatherRoutes = {
  RainForm: { id?: Id; location?: string };
};
