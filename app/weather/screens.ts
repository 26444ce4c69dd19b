import type { Screens } from '../navigation/routes';
import { GaugeFormScreen } from './GaugeFormScreen';
import { GaugeScreen } from './GaugeScreen';
import { WeatherHistoryScreen } from './history/WeatherHistoryScreen';
import { RainFormScreen } from './RainFormScreen';

export const WEATHER_SCREENS: Screens = {
  RainForm: RainFormScreen,
  Gauge: GaugeScreen,
  GaugeForm: GaugeFormScreen,
  WeatherHistory: WeatherHistoryScreen,
};
