import type { ReactNode } from 'react';

import type { Ranch } from '@/src/ranch/core';

export function RecentRain(_: { ranch: Ranch }): ReactNode {
  return null;
}
