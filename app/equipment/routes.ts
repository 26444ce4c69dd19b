import type { Id } from '@/src/records/ids';

export type EquipmentRoutes = {
  Machine: { id: Id };
  MachineForm: { id?: Id };
  MeterReadingForm: { id?: Id; equipmentId: Id };
  MaintenanceForm: { id?: Id; equipmentId?: Id; scheduleId?: Id };
  ScheduleForm: { id?: Id; equipmentId: Id };
};
