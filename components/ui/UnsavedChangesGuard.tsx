import { NavigationContext, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** While `hasChanges` is true, asks before any navigation that removes the screen, gestures included. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  // An action that removes several screens can be blocked by a covered one, so the dialog belongs to no screen.
  return (
    <NavigationContext value={undefined}>
      <ConfirmDialog
        isVisible
        isDestructive
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onDismiss={() => setBlockedAction(null)}
      />
    </NavigationContext>
  );
}
