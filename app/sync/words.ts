import dayjs from 'dayjs';

import type { IconName } from '@/components';
import { dayOf, formatNearDay, type Day } from '@/src/records/days';
import { dotted } from '@/src/records/text';
import type { SyncStatus } from '@/src/store/types';

interface SyncWords {
  icon: IconName;
  label: string;
  /** What the state means, and what to do about it. */
  advice: string;
  alert: boolean;
}

function connectionWords({
  connection,
  isCaughtUp,
  pending,
  download,
}: SyncStatus): Omit<SyncWords, 'alert'> {
  const waiting = pending > 0 && `${pending} pending`;
  if (connection === 'offline') {
    return {
      icon: 'cloud-off-outline',
      label: dotted('Offline', waiting),
      advice: 'Keep working. What you save is kept on this phone, and is sent when there is signal.',
    };
  }
  if (connection === 'refused') {
    return {
      icon: 'cloud-lock-outline',
      label: dotted('No access', waiting),
      advice: 'The server isn’t letting this phone in. Sign out and in again: what you saved is kept.',
    };
  }
  if (waiting) {
    return { icon: 'cloud-upload-outline', label: waiting, advice: 'Saved on this phone, and being sent.' };
  }
  if (download) {
    return {
      icon: 'cloud-download-outline',
      label: 'Downloading',
      advice: 'Bringing the ranch to this phone.',
    };
  }
  return isCaughtUp
    ? {
        icon: 'cloud-check-outline',
        label: 'Synced',
        advice: 'This phone and the server have the same records.',
      }
    : { icon: 'cloud-sync-outline', label: 'Syncing', advice: 'Checking for records from other phones.' };
}

export function syncWords(status: SyncStatus): SyncWords {
  const { connection, pending, rejected } = status;
  if (rejected === 0) return { ...connectionWords(status), alert: connection === 'refused' };
  const isOffline = connection === 'offline';
  return {
    icon: isOffline ? 'cloud-off-outline' : 'cloud-alert-outline',
    label: dotted(`${rejected} rejected`, pending > 0 ? `${pending} pending` : isOffline && 'Offline'),
    advice: 'What the server turned down stays on this phone alone, until you retry it or discard it.',
    alert: true,
  };
}

/** "Today, 9:42 AM". */
export function formatMoment(instant: number, today: Day): string {
  return `${formatNearDay(dayOf(instant), today)}, ${dayjs(instant).format('h:mm A')}`;
}
