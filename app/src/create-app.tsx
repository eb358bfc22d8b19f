import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeaturesContext } from './feature';
import { Entrance } from './features/entrance/entrance';
import { features } from './features/index';
import { FaultBoundary } from './navigation/fault-boundary';
import { Navigator } from './navigation/navigator';
import type { Platform } from './platform/platform';
import { DeviceContext } from './session/context';
import { Device } from './session/device';
import { ConfirmProvider } from './ui/confirm';
import { EmptyState } from './ui/empty-state';
import { PlainPage } from './ui/plain-page';
import { ReportFailure } from './ui/use-action';

export function createApp(platform: Platform) {
  const reportFailure = (error: unknown) =>
    platform.toast({
      title: error instanceof Error ? error.message : String(error),
      isError: true,
    });

  function OpenDevice() {
    const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
    const [device, setDevice] = useState<Device>();
    const [failure, setFailure] = useState<Error>();
    useEffect(() => {
      const opening = Device.open(platform, features);
      opening.then(setDevice, setFailure);
      return () => void opening.then((opened) => opened.close(), reportFailure);
    }, []);

    if (failure) {
      const hint = `Free some space, or leave private browsing, and start the app again. (${failure.message})`;
      return (
        <PlainPage>
          <EmptyState title="This device's storage could not be opened." hint={hint} />
        </PlainPage>
      );
    }
    if (!device || !(hasFonts || fontError)) return null;
    return (
      <DeviceContext value={device}>
        <Entrance>
          <Navigator />
        </Entrance>
      </DeviceContext>
    );
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar />
          <FeaturesContext value={features}>
            <ReportFailure value={reportFailure}>
              <ConfirmProvider>
                <FaultBoundary>
                  <OpenDevice />
                </FaultBoundary>
              </ConfirmProvider>
            </ReportFailure>
          </FeaturesContext>
          {platform.Toaster && <platform.Toaster />}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
