import type { Screens } from '../navigation/routes';

export const FIELD_SCREENS: Screens = {};
