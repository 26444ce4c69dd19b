import type { Screens } from '../navigation/routes';

export const EQUIPMENT_SCREENS: Screens = {};
