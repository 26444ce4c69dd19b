import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { useRanchStore } from '@/src/hooks/useRanch';

/** Mounts a non-lazy tab in a background render once the ranch is loaded, or at once if it is opened sooner. */
export function Preloaded({ children }: { children: ReactNode }): ReactNode {
  const store = useRanchStore();
  const isFocused = useIsFocused();
  const [isMounted, setMounted] = useState(false);
  if (isFocused && !isMounted) setMounted(true);
  useEffect(() => {
    void store.whenLoaded().then(() => startTransition(() => setMounted(true)));
  }, [store]);
  return isMounted && children;
}
