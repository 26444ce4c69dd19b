import { useEffect } from 'react';

import { useFeedback } from '@/components';

/** Dismisses the toast of an earlier save when a screen mounts, so that it covers none of its fields. */
export function useToastDismissal(): void {
  const { dismissToast } = useFeedback();
  useEffect(dismissToast, [dismissToast]);
}
