import { NavigationContainer } from '@react-navigation/native';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { usePushUnregistrationRetry } from '@/hooks/session/usePushUnregistrationRetry';
import { getNavigationTheme } from '@/lib/theme/navigation-theme';
import { useAppTheme } from '@/lib/theme/theme';
import { renderScreenLayout, STACK_SCREEN_OPTIONS } from './screen-layout';
import { Stack } from './stack';

/** It handles no links, so the link that launched the app opens after sign-in. */
export function SignedOutNavigator() {
  usePushUnregistrationRetry();

  return (
    <NavigationContainer theme={getNavigationTheme(useAppTheme())}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
