import type { Screens } from '../navigation/routes';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const TRANSFER_SCREENS: Screens = { Import: ImportScreen, Export: ExportScreen };
