import type { Id } from '@/src/records/ids';

export type EquipmentRoutes = {
  MaintenanceForm: { id?: Id; equipmentId?: Id; scheduleId?: Id };
};
