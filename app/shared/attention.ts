import type { IconName } from '@/components';

/** A line under Home's "Needs attention". */
export interface AttentionItem {
  key: string;
  icon: IconName;
  title: string;
  detail: string;
  /** For a hold, something overdue or an error. */
  alert?: boolean;
  onPress(): void;
}
