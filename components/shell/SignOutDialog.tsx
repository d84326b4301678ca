import { ConfirmDialog } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useUnsentActionCount } from '@/hooks/outbox/useOutbox';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useSignOutStore } from '@/lib/stores/sign-out-store';

export function SignOutDialog() {
  const isVisible = useSignOutStore(({ step }) => step === 'confirming');
  const unsentActionCount = useUnsentActionCount();
  const { confirmSignOut } = useSignOut();
  const message =
    unsentActionCount > 0
      ? `Signing out discards ${formatCount(unsentActionCount, 'action')} that your team hasn't received yet.`
      : 'Your actions have now been sent.';

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out anyway?"
      message={message}
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isDestructive
      onConfirm={() => void confirmSignOut()}
      onDismiss={() => useSignOutStore.setState({ step: 'idle' })}
    />
  );
}
