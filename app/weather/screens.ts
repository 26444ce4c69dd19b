import type { Screens } from '../navigation/routes';

export const WEATHER_SCREENS: Screens = {};
