import type { ReactNode } from 'react';

import { TabPage } from '../shared/TabPage';

export function WeatherScreen(): ReactNode {
  return <TabPage title="Weather">{null}</TabPage>;
}
