import type { IconName } from '@/components';
import type { ReportName } from '@/src/ranch/reports/catalog';

export const REPORT_ICONS: Record<ReportName, IconName> = {
  inventory: 'clipboard-list-outline',
  weightGain: 'scale',
  birthing: 'cow',
  treatments: 'needle',
  sales: 'cash-plus',
  purchases: 'cash-minus',
  closeout: 'scale-balance',
  financial: 'bank-outline',
};
