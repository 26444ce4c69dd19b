import type { Screens } from '../navigation/routes';
import { MachineFormScreen } from './MachineFormScreen';
import { MachineScreen } from './MachineScreen';
import { MaintenanceFormScreen } from './MaintenanceFormScreen';
import { MeterReadingFormScreen } from './MeterReadingFormScreen';
import { ScheduleFormScreen } from './ScheduleFormScreen';

export const EQUIPMENT_SCREENS: Screens = {
  Machine: MachineScreen,
  MachineForm: MachineFormScreen,
  MeterReadingForm: MeterReadingFormScreen,
  MaintenanceForm: MaintenanceFormScreen,
  ScheduleForm: ScheduleFormScreen,
};
