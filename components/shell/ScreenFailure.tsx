import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, ErrorState } from '@/components/ui';
import { PlainScreen } from './PlainScreen';

/** Replaces a screen that threw while rendering. It also works outside a navigator. */
export function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const navigation = useContext(NavigationContext);
  return (
    <PlainScreen>
      <ErrorState
        title="This screen stopped working"
        message="Alerts still reach this phone, and your queued actions are safe."
        onRetry={() => resetErrorBoundary()}
      />
      {navigation?.canGoBack() && <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />}
    </PlainScreen>
  );
}
