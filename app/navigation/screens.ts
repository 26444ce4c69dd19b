import { CalvingFormScreen } from '../breeding/CalvingFormScreen';
import { GraftFormScreen } from '../breeding/GraftFormScreen';
import { ChuteScreen } from '../chute/ChuteScreen';
import { ChuteSetupScreen } from '../chute/ChuteSetupScreen';
import { WorkingScreen } from '../chute/WorkingScreen';
import { WorkingsScreen } from '../chute/WorkingsScreen';
import { MachineFormScreen } from '../equipment/MachineFormScreen';
import { MachineScreen } from '../equipment/MachineScreen';
import { MaintenanceFormScreen } from '../equipment/MaintenanceFormScreen';
import { MeterReadingFormScreen } from '../equipment/MeterReadingFormScreen';
import { ScheduleFormScreen } from '../equipment/ScheduleFormScreen';
import { BoundaryScreen } from '../fields/boundary/BoundaryScreen';
import { FieldScreen } from '../fields/detail/FieldScreen';
import { ActivityFormScreen } from '../fields/forms/ActivityFormScreen';
import { FieldFormScreen } from '../fields/forms/FieldFormScreen';
import { RotationFormScreen } from '../fields/forms/RotationFormScreen';
import { FieldMapScreen } from '../fields/map/FieldMapScreen';
import { DueScreen } from '../health/DueScreen';
import { EventFormScreen } from '../health/EventFormScreen';
import { EventScreen } from '../health/EventScreen';
import { ProductFormScreen } from '../health/ProductFormScreen';
import { ProductsScreen } from '../health/ProductsScreen';
import { WithdrawalFormScreen } from '../health/WithdrawalFormScreen';
import { AnimalScreen } from '../herd/animal/AnimalScreen';
import { DuplicateScreen } from '../herd/duplicates/DuplicateScreen';
import { DuplicatesScreen } from '../herd/duplicates/DuplicatesScreen';
import { AnimalForm } from '../herd/forms/AnimalForm';
import { BulkAdd } from '../herd/forms/BulkAdd';
import { BulkEdit } from '../herd/forms/BulkEdit';
import { MoveForm } from '../herd/forms/MoveForm';
import { NoteForm } from '../herd/forms/NoteForm';
import { RetagForm } from '../herd/forms/RetagForm';
import { ReturnForm } from '../herd/forms/ReturnForm';
import { StatusForm } from '../herd/forms/StatusForm';
import { WeightForm } from '../herd/forms/WeightForm';
import { GroupForm } from '../herd/groups/GroupForm';
import { GroupsScreen } from '../herd/groups/GroupsScreen';
import { PhotoScreen } from '../herd/photos/PhotoScreen';
import { ExpenseFormScreen } from '../money/ExpenseFormScreen';
import { ExpensesScreen } from '../money/ExpensesScreen';
import { TradeFormScreen } from '../money/TradeFormScreen';
import { TradesScreen } from '../money/TradesScreen';
import { AccountScreen } from '../more/AccountScreen';
import { CrewScreen } from '../more/CrewScreen';
import { DeleteRanchScreen } from '../more/DeleteRanchScreen';
import { PrivacyScreen } from '../more/PrivacyScreen';
import { RanchSettingsScreen } from '../more/RanchSettingsScreen';
import { RecordScreen } from '../record/RecordScreen';
import { ReportScreen } from '../reports/ReportScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { DisputesScreen } from '../sync/DisputesScreen';
import { SyncScreen } from '../sync/SyncScreen';
import { ExportScreen } from '../transfer/ExportScreen';
import { ImportScreen } from '../transfer/ImportScreen';
import { GaugeFormScreen } from '../weather/GaugeFormScreen';
import { GaugeScreen } from '../weather/GaugeScreen';
import { WeatherHistoryScreen } from '../weather/history/WeatherHistoryScreen';
import { RainFormScreen } from '../weather/RainFormScreen';
import type { Screens } from './routes';
import { Tabs } from './Tabs';

export const SCREENS: Screens = {
  Tabs,
  Record: RecordScreen,

  // Sync
  Sync: SyncScreen,

  // Account and crew
  Account: AccountScreen,
  Crew: CrewScreen,
  Privacy: PrivacyScreen,

  // Herd
  Animal: AnimalScreen,
  Duplicate: DuplicateScreen,
  Duplicates: DuplicatesScreen,
  AnimalForm,
  BulkAdd,
  BulkEdit,
  MoveForm,
  NoteForm,
  RetagForm,
  ReturnForm,
  StatusForm,
  WeightForm,
  GroupForm,
  Groups: GroupsScreen,
  Photo: PhotoScreen,

  // Health
  Due: DueScreen,
  EventForm: EventFormScreen,
  Event: EventScreen,
  ProductForm: ProductFormScreen,
  Products: ProductsScreen,
  WithdrawalForm: WithdrawalFormScreen,

  // Calving and the chute
  CalvingForm: CalvingFormScreen,
  GraftForm: GraftFormScreen,
  ChuteSetup: ChuteSetupScreen,
  Chute: ChuteScreen,
  Working: WorkingScreen,
  Workings: WorkingsScreen,

  // Reports
  Reports: ReportsScreen,
  Report: ReportScreen,

  // Fields
  Field: FieldScreen,
  FieldMap: FieldMapScreen,
  FieldBoundary: BoundaryScreen,
  FieldForm: FieldFormScreen,
  FieldActivityForm: ActivityFormScreen,
  RotationForm: RotationFormScreen,

  // Equipment
  Machine: MachineScreen,
  MachineForm: MachineFormScreen,
  MeterReadingForm: MeterReadingFormScreen,
  MaintenanceForm: MaintenanceFormScreen,
  ScheduleForm: ScheduleFormScreen,

  // Weather
  RainForm: RainFormScreen,
  Gauge: GaugeScreen,
  GaugeForm: GaugeFormScreen,
  WeatherHistory: WeatherHistoryScreen,
};

/** A hand's navigator doesn't hold these, so no route can reach them. */
export const OWNER_SCREENS: Screens = {
  // Sync
  Disputes: DisputesScreen,

  // Account and crew
  RanchSettings: RanchSettingsScreen,
  DeleteRanch: DeleteRanchScreen,

  // Money
  Trades: TradesScreen,
  TradeForm: TradeFormScreen,
  Expenses: ExpensesScreen,
  ExpenseForm: ExpenseFormScreen,

  // Import and export
  Import: ImportScreen,
  Export: ExportScreen,
};
