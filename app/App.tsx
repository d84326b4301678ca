import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenFailure } from '@/components/shell/ScreenFailure';
import { SignOutDialog } from '@/components/shell/SignOutDialog';
import { ToastHost } from '@/components/shell/ToastHost';
import { useSignedInUserId } from '@/hooks/session/useSignedInUserId';
import { useConnection } from '@/hooks/useConnection';
import { createQueryClient } from '@/lib/api/query-client';
import { type AppServices, ServicesContext } from '@/lib/services/app-services';
import { useActiveTheme } from '@/lib/theme/useActiveTheme';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SessionProvider } from './SessionProvider';

export function App({ services }: { services: AppServices }) {
  const theme = useActiveTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PaperProvider theme={theme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={ScreenFailure} onError={hideSplashScreen}>
              <AppContent />
            </ErrorBoundary>
            <ToastHost />
          </PaperProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  useConnection();
  const userId = useSignedInUserId();
  const [hasIconFont, iconFontError] = useFonts(MaterialCommunityIcons.font);
  const isReady = userId !== undefined && (hasIconFont || iconFontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <UserContent key={userId} userId={userId} /> : null;
}

/** Remounted for each user, so that no cached response outlasts a sign-out. */
function UserContent({ userId }: { userId: string | null }) {
  const [queryClient] = useState(createQueryClient);

  // Sheets and dialogs render in the nearest portal host, and see only the providers above it.
  return (
    <QueryClientProvider client={queryClient}>
      {userId === null ? (
        <Portal.Host>
          <SignedOutNavigator />
        </Portal.Host>
      ) : (
        <SessionProvider userId={userId}>
          <Portal.Host>
            <SignedInNavigator />
            <SignOutDialog />
          </Portal.Host>
        </SessionProvider>
      )}
    </QueryClientProvider>
  );
}
