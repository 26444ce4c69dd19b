import type { Id } from '@/src/records/ids';

export type FieldRoutes = {
  Field: { id: Id };
  FieldMap: { fieldId?: Id };
  FieldBoundary: { id?: Id };
  FieldForm: { id?: Id };
  FieldActivityForm: { id?: Id; fieldId?: Id };
  /** `fieldId` presets a move into that field. `moveInId` presets a move out of the stay that it opened. */
  RotationForm: { id?: Id; groupId?: Id; fieldId?: Id; moveInId?: Id };
};
