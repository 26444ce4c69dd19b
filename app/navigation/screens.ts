import type { ComponentType } from 'react';

import { RecordScreen } from '../record/RecordScreen';
import type { Routes, ScreenProps } from './routes';
import { Tabs } from './Tabs';

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export const SCREENS: Screens = {
  Tabs,
  Record: RecordScreen,

  // Sync

  // Account and crew

  // Herd

  // Health

  // Calving and the chute

  // Reports

  // Fields

  // Equipment

  // Weather
};

/** A hand's navigator doesn't hold these, so no route can reach them. */
export const OWNER_SCREENS: Screens = {
  // Sync

  // Account and crew

  // Herd

  // Money

  // Import and export
};
