import { StyleSheet } from 'react-native';
import { Button, Divider, Row, Text } from '@/components/ui';
import { usePasskeySignIn } from '@/hooks/accounts/useSignIn';
import { RetryBanner } from './RetryBanner';

export function PasskeySignIn() {
  const { isSupported, signIn, isPending, errorMessage } = usePasskeySignIn();
  if (!isSupported) return null;
  return (
    <>
      <Row gap="md">
        <Divider style={styles.divider} />
        <Text variant="bodySmall" color="textMuted">
          or
        </Text>
        <Divider style={styles.divider} />
      </Row>
      <Button
        label="Sign in with a passkey"
        icon="fingerprint"
        variant="secondary"
        size="large"
        isLoading={isPending}
        onPress={signIn}
      />
      <RetryBanner title="Couldn't sign in" message={errorMessage} onRetry={signIn} />
    </>
  );
}

const styles = StyleSheet.create({ divider: { flex: 1, height: 1 } });
