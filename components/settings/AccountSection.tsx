import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Banner, ConfirmDialog, ListGroup, ListRow, Section } from '@/components/ui';
import { deleteAccountEndpoint } from '@/domain/api/team-endpoints';
import { useSession } from '@/hooks/session/useSession';
import { useSignOut } from '@/hooks/session/useSignOut';
import { getErrorMessage } from '@/lib/api/api-error';
import { useApiCommand } from '@/lib/api/useApiCommand';

export function AccountSection() {
  const { member, team } = useSession();
  const { signOut, endSession, isSigningOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useApiCommand(deleteAccountEndpoint, {
    onSuccess: () => void endSession(),
    onError: () => setIsConfirming(false),
  });

  return (
    <Section title="Account" footer={`Signed in as ${member.email}`}>
      {deletion.error && (
        <Banner
          tone="critical"
          icon="alert-circle-outline"
          title="Your account wasn't deleted"
          message={getErrorMessage(deletion.error)}
        />
      )}
      <ListGroup>
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle="Alerts stop ringing on this phone"
          hasChevron={false}
          disabledReason={isSigningOut ? 'Signing out…' : undefined}
          trailing={isSigningOut ? <ActivityIndicator size={20} /> : undefined}
          onPress={signOut}
        />
        <ListRow icon="trash-can-outline" title="Delete account" isDestructive onPress={() => setIsConfirming(true)} />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete your account?"
        message={`You leave ${team.name} and your future shifts, and get no more alerts. The team keeps its alert history and your duty hours. This can't be undone.`}
        confirmLabel="Delete"
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({})}
        onDismiss={() => setIsConfirming(false)}
      />
    </Section>
  );
}
