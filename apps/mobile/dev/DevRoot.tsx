import { type ReactNode, Suspense, use, useState } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { ToastProvider } from '../src/components/feedback/ToastProvider';
import { OverlayProvider } from '../src/components/overlay/OverlayProvider';
import { LanguageProvider } from '../src/i18n/LanguageProvider';
import { PhoneFrame } from './browser/PhoneFrame';
import { createDevServices } from './devServices';
import { DevMenuButton } from './menu/DevMenuButton';

const servicesPromise = createDevServices();

export function DevRoot(): ReactNode {
  const content = (
    <Suspense>
      <AppWithDevMenu />
    </Suspense>
  );
  return Platform.OS === 'web' ? <PhoneFrame>{content}</PhoneFrame> : content;
}

function AppWithDevMenu(): ReactNode {
  const services = use(servicesPromise);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LanguageProvider setting="en">
          <ToastProvider>
            <OverlayProvider>
              <App key={launchCount} services={services} />
              <DevMenuButton
                services={services}
                onRestart={() => setLaunchCount((count) => count + 1)}
              />
            </OverlayProvider>
          </ToastProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
