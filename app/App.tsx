import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CrashBoundary, FeedbackHost, FONT_ASSETS } from '@/components';
import type { Backend } from '@/src/auth/backend';
import { phoneCopies } from '@/src/auth/copies';
import { Session } from '@/src/auth/session';
import type { Devices } from '@/src/devices';
import { DevicesContext } from '@/src/hooks/useDevices';
import { SessionContext } from '@/src/hooks/useSession';

import { Gate } from './account/Gate';
import { Appearance } from './Appearance';

void preventAutoHideAsync();

export function App({ devices, backend }: { devices: Devices; backend: Backend }): ReactNode {
  const [session] = useState(() => new Session(backend, devices, phoneCopies(devices, backend)));
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isInRanch = useStore(session.stage, (stage) => stage.name === 'inRanch');
  useEffect(() => session.start(), [session]);
  useEffect(() => void devices.clearTemporaryFiles(), [devices]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DevicesContext value={devices}>
            <SessionContext value={session}>
              <Appearance>
                {/* The key discards a ranch's open dialog and Undo toast when its user is signed out. */}
                <FeedbackHost key={String(isInRanch)}>
                  <CrashBoundary>{(hasFonts || fontError) && <Gate />}</CrashBoundary>
                  <devices.DayPickerHost />
                </FeedbackHost>
              </Appearance>
            </SessionContext>
          </DevicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
