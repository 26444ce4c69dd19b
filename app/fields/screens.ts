import type { Screens } from '../navigation/routes';
import { BoundaryScreen } from './boundary/BoundaryScreen';
import { FieldScreen } from './detail/FieldScreen';
import { ActivityFormScreen } from './forms/ActivityFormScreen';
import { FieldFormScreen } from './forms/FieldFormScreen';
import { RotationFormScreen } from './forms/RotationFormScreen';
import { FieldMapScreen } from './map/FieldMapScreen';

export const FIELD_SCREENS: Screens = {
  Field: FieldScreen,
  FieldMap: FieldMapScreen,
  FieldBoundary: BoundaryScreen,
  FieldForm: FieldFormScreen,
  FieldActivityForm: ActivityFormScreen,
  RotationForm: RotationFormScreen,
};
