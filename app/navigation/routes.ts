import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ReportName } from '@/src/ranch/reports/catalog';
import type { Id } from '@/src/records/ids';
import type { EventType } from '@/src/records/schemas/health';
import type { HerdStatus, Status } from '@/src/records/schemas/herd';

export type TabRoutes = {
  Home: undefined;
  Herd:
    { query?: string; status?: Status; groupId?: Id; flag?: 'hold' | 'bred' | 'open' | 'toCull' } | undefined;
  Fields: undefined;
  Equipment: undefined;
  Weather: undefined;
  More: undefined;
};

/** A form edits the record `id` when it is given one, and adds a record when it is not. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Record: undefined;

  // Sync
  Sync: undefined;
  Disputes: undefined;

  // Account and crew
  Account: undefined;
  Crew: undefined;
  Privacy: undefined;
  RanchSettings: undefined;
  DeleteRanch: undefined;

  // Herd
  Animal: { id: Id };
  AnimalForm: { id?: Id; tag?: string; externalId?: string };
  BulkAdd: { origin: 'purchased' } | undefined;
  BulkEdit: { animalIds: Id[] };
  WeightForm: { id?: Id; animalId?: Id };
  StatusForm: { id?: Id; animalIds?: Id[]; status?: HerdStatus | 'toCull' };
  RetagForm: { id?: Id; animalId?: Id };
  MoveForm: { id?: Id; animalIds?: Id[]; wholeGroupId?: Id; groupId?: Id };
  NoteForm: { id?: Id; animalIds?: Id[] };
  ReturnForm: { eventIds: Id[] };
  Photo: { id: Id };
  Groups: undefined;
  GroupForm: { id?: Id };
  Duplicates: undefined;
  Duplicate: { animalIds: Id[] };

  // Health
  Event: { id: Id };
  EventForm: {
    id?: Id;
    wholeBatch?: boolean;
    /** Set when `animalIds` are this group's members, so that they follow the form's date. */
    wholeGroupId?: Id;
    type?: EventType;
    animalIds?: Id[];
    followUpIds?: Id[];
    result?: 'open';
  };
  WithdrawalForm: { animalIds?: Id[] };
  Due: undefined;
  Products: undefined;
  ProductForm: { id?: Id };

  // Calving and the chute
  CalvingForm: { id?: Id; damId?: Id };
  GraftForm: { id?: Id; calfId?: Id };
  ChuteSetup: { id?: Id; repeatId?: Id };
  Chute: { id: Id };
  Working: { id: Id; list?: 'worked' | 'notSeen' };
  Workings: undefined;

  // Money and reports
  Reports: undefined;
  Report: { name: ReportName; groupId?: Id };
  Trades: undefined;
  Expenses: { targetId: Id } | undefined;
  TradeForm: { id?: Id; kind: 'sale' | 'purchase'; animalIds?: Id[]; wholeGroupId?: Id };
  ExpenseForm: { id?: Id; animalId?: Id; groupId?: Id; equipmentId?: Id };

  // Fields
  Field: { id: Id };
  FieldMap: { fieldId?: Id };
  FieldBoundary: { id?: Id };
  FieldForm: { id?: Id };
  FieldActivityForm: { id?: Id; fieldId?: Id };
  /** `fieldId` presets a move into that field. `moveInId` presets a move out of the stay that it opened. */
  RotationForm: { id?: Id; groupId?: Id; fieldId?: Id; moveInId?: Id };

  // Equipment
  Machine: { id: Id };
  MachineForm: { id?: Id };
  MeterReadingForm: { id?: Id; equipmentId: Id };
  MaintenanceForm: { id?: Id; equipmentId?: Id; scheduleId?: Id };
  ScheduleForm: { id?: Id; equipmentId: Id };

  // Weather
  RainForm: { id?: Id; location?: string };
  Gauge: { location: string };
  GaugeForm: { location: string };
  WeatherHistory: { location: string } | { fieldId: Id };

  // Import and export
  Import: undefined;
  Export: undefined;
};

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps<Name extends keyof TabRoutes> = { route: RouteProp<TabRoutes, Name> };
export type Navigator = NativeStackNavigationProp<Routes>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}
