import type { Screens } from '../navigation/routes';

export const TRANSFER_SCREENS: Screens = {};
