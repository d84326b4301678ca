import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { getNavigationTheme } from '@/lib/theme/navigation-theme';
import { useAppTheme } from '@/lib/theme/theme';
import { accountsFeature } from './features/accounts';
import { alertsFeature } from './features/alerts';
import { composeFeature } from './features/compose';
import { dutyFeature } from './features/duty';
import { phoneFeature } from './features/phone';
import { reportsFeature } from './features/reports';
import { sourcesFeature } from './features/sources';
import { teamFeature } from './features/team';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { renderScreenLayout, STACK_SCREEN_OPTIONS } from './screen-layout';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const FEATURES = [
  accountsFeature,
  alertsFeature,
  composeFeature,
  dutyFeature,
  phoneFeature,
  reportsFeature,
  sourcesFeature,
  teamFeature,
];
const SCREENS = FEATURES.flatMap((feature) => feature.screens);
const EFFECTS = FEATURES.flatMap((feature) => feature.effects ?? []);

export function SignedInNavigator() {
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(useAppTheme())}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {SCREENS}
      </Stack.Navigator>
      {/* Effects can navigate, so they wait for the navigator. A failure in one leaves the others running. */}
      {isReady &&
        EFFECTS.map((Effect, index) => (
          <ErrorBoundary key={index} fallback={null}>
            <Effect />
          </ErrorBoundary>
        ))}
    </NavigationContainer>
  );
}
