import { PasskeyList } from '@/components/settings/PasskeyList';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { RetryBanner } from '@/components/sign-in/RetryBanner';
import { Banner, Button, EmptyState, ErrorState, SkeletonList, StackScreen } from '@/components/ui';
import { listPasskeysEndpoint } from '@/domain/api/account-endpoints';
import { useAddPasskey } from '@/hooks/accounts/useAddPasskey';
import { getErrorMessage } from '@/lib/api/api-error';
import { useApiQuery } from '@/lib/api/useApiQuery';

function PasskeysContent() {
  const { data, error, refetch } = useApiQuery(listPasskeysEndpoint, {});
  if (error)
    return <ErrorState title="Couldn't load your passkeys" message={getErrorMessage(error)} onRetry={refetch} />;
  if (!data) return <SkeletonList rowCount={2} />;
  if (data.items.length > 0) return <PasskeyList passkeys={data.items} />;
  return (
    <EmptyState
      icon="fingerprint"
      tone="info"
      title="No passkeys"
      message="Add one to sign in with your face, fingerprint or screen lock, without waiting for a code."
    />
  );
}

export function PasskeysScreen() {
  const { isSupported, addPasskey, isPending, errorMessage } = useAddPasskey();

  return (
    <StackScreen
      title="Passkeys"
      banner={<OfflineBanner />}
      footer={
        isSupported && (
          <Button label="Add a passkey" icon="plus" size="large" isLoading={isPending} onPress={addPasskey} />
        )
      }
    >
      {!isSupported && (
        <Banner
          tone="major"
          icon="information-outline"
          title="This phone can't create passkeys"
          message="You can still sign in with a code."
        />
      )}
      <RetryBanner title="No passkey was added" message={errorMessage} onRetry={addPasskey} />
      <PasskeysContent />
    </StackScreen>
  );
}
