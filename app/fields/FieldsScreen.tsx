import type { ReactNode } from 'react';

import { TabPage } from '../shared/TabPage';

export function FieldsScreen(): ReactNode {
  return <TabPage title="Fields">{null}</TabPage>;
}
