import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { EditStepsScreen } from '../screens/editSteps/EditStepsScreen';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PlanDetailScreen } from '../screens/planDetail/PlanDetailScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { useSettingsStore } from '../state/StoresProvider';
import { durationsMs } from '../theme/motion';
import { useIsMotionReduced } from '../theme/ReducedMotionProvider';
import { useColors } from '../theme/useTheme';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** No screen is a native modal, because one would cover the app's overlays and toasts. */
export function RootNavigator(): ReactNode {
  const isOnboarded = useSettingsStore((state) => state.settings.onboarded);
  const isMotionReduced = useIsMotionReduced();
  const { background } = useColors();

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          animationDuration: durationsMs.enter,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Review" component={ReviewScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="EditSteps" component={EditStepsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="Focus" component={FocusScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
