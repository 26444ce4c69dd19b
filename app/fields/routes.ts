import type { Id } from '@/src/records/ids';

export type FieldRoutes = {
  RotationForm: { id?: Id; groupId?: Id; fieldId?: Id };
};
