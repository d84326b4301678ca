import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFailure } from '@/components/shell/ScreenFailure';

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** Confines a rendering error to its screen, so that the other screens and push handling keep running. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
