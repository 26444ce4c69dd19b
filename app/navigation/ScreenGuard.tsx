import { useEffect, useState, type ReactNode } from 'react';

import { CrashBoundary, Page, Waiting } from '@/components';
import { useRanchStore } from '@/src/hooks/useRanch';

import { DownloadProgress } from '../sync/DownloadProgress';
import { useNavigator, type Routes, type TabRoutes } from './routes';

/** These can be drawn from the records that load first. Any other screen would show a wrong "none". */
const OPEN_AT_ONCE = new Set<string>(['Tabs', 'Home', 'Herd', 'More', 'Record', 'Animal', 'Sync'] satisfies (
  keyof Routes | keyof TabRoutes
)[]);

/** Holds a screen back until its records are read, and offers a way out if it throws. */
export function ScreenGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const navigator = useNavigator();
  const store = useRanchStore();
  const [isReady, setReady] = useState(() => OPEN_AT_ONCE.has(name) || store.ranch.getState().loaded);
  useEffect(() => {
    if (!isReady) void store.whenLoaded().then(() => setReady(true));
  }, [isReady, store]);
  const onBack = navigator.canGoBack() ? (): void => navigator.goBack() : undefined;
  if (isReady) return <CrashBoundary onBack={onBack}>{children}</CrashBoundary>;
  return (
    <Page onBack={onBack}>
      <DownloadProgress />
      <Waiting label="Reading your records" />
    </Page>
  );
}
