import type { ReactNode } from 'react';

import { TabPage } from '../shared/TabPage';

export function EquipmentScreen(): ReactNode {
  return <TabPage title="Equipment">{null}</TabPage>;
}
