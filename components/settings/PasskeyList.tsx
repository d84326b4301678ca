import { useState } from 'react';
import { ConfirmDialog, IconButton, IconTile, ListGroup, ListRow, Section } from '@/components/ui';
import { listPasskeysEndpoint, removePasskeyEndpoint } from '@/domain/api/account-endpoints';
import type { Passkey } from '@/domain/passkey';
import { useNow } from '@/hooks/useNow';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { formatDateTime } from '@/lib/format/time';

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const nowMs = useNow(null).getTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useApiCommand(removePasskeyEndpoint, { invalidates: [listPasskeysEndpoint] });
  const usage = lastUsedAt ? `Last used ${formatDateTime(lastUsedAt.getTime(), nowMs)}` : 'Not used yet';

  function removePasskey() {
    setIsConfirming(false);
    removal.mutate({ params: { passkeyId: id } });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="fingerprint" tone="info" />}
        title={name}
        subtitle={`Added ${formatDateTime(createdAt.getTime(), nowMs)}\n${usage}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${name}`}
            color="critical"
            isLoading={removal.isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Remove this passkey?"
        message={`The passkey from ${name} will no longer sign you in. You can still sign in with a code.`}
        confirmLabel="Remove"
        onConfirm={removePasskey}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

export function PasskeyList({ passkeys }: { passkeys: readonly Passkey[] }) {
  return (
    <Section title="Your passkeys" footer="Your face, fingerprint or screen lock never leaves your phone.">
      <ListGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListGroup>
    </Section>
  );
}
