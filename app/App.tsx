import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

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
  const [session] = useState(() => new Session(backend, devices.storage, phoneCopies(devices, backend)));
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => session.start(), [session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DevicesContext value={devices}>
            <SessionContext value={session}>
              <Appearance>
                <FeedbackHost>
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
