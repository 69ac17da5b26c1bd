import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CelebrationProvider } from './components/feedback/CelebrationProvider';
import { ToastProvider } from './components/feedback/ToastProvider';
import { OverlayProvider } from './components/overlay/OverlayProvider';
import { Screen } from './components/Screen';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ReadFailure } from './screens/common/ReadFailure';
import { CrashScreen } from './screens/crash/CrashScreen';
import type { Services } from './services/services';
import { StoresProvider, useSettingsStore } from './state/StoresProvider';
import { useLaunch } from './state/useLaunch';
import { ReducedMotionProvider } from './theme/ReducedMotionProvider';
import { fontAssets } from './theme/typography';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <StoresProvider services={services}>
          <InterfaceProviders>
            <AppContent />
          </InterfaceProviders>
        </StoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactNode {
  const languageSetting = useSettingsStore((state) => state.settings.language);
  return (
    <LanguageProvider setting={languageSetting}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
        <ReducedMotionProvider>
          <CelebrationProvider>
            <ToastProvider>
              <OverlayProvider>{children}</OverlayProvider>
            </ToastProvider>
          </CelebrationProvider>
        </ReducedMotionProvider>
      </ErrorBoundary>
    </LanguageProvider>
  );
}

function AppContent(): ReactNode {
  const { status, retryLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return <RootNavigator />;
  return (
    <Screen>
      <ReadFailure onRetry={retryLaunch} />
    </Screen>
  );
}
