import { type ReactNode, useState } from 'react';
import { Banner, Button, Column, ConfirmDialog, StackScreen, Text, UnsavedChangesGuard } from '@/components/ui';
import type { PresetSave } from '@/hooks/presets/usePresets';

interface PresetEditorFrameProps {
  noun: 'template' | 'category';
  isDirty: boolean;
  save: PresetSave;
  onSubmit: () => void;
  /** Absent for a new item. */
  deletion?: { name: string; message: string; disabledReason?: string; onConfirm: () => void };
  children: ReactNode;
}

export function PresetEditorFrame({ noun, isDirty, save, onSubmit, deletion, children }: PresetEditorFrameProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <StackScreen
      title={deletion ? `Edit ${noun}` : `New ${noun}`}
      leading="close"
      footer={
        <>
          {save.errorMessage && (
            <Banner tone="critical" icon="alert-circle-outline" title="Not saved" message={save.errorMessage} />
          )}
          <Button label={`Save ${noun}`} size="large" isLoading={save.isSaving} onPress={onSubmit} />
        </>
      }
    >
      {children}
      {deletion && (
        <Column gap="sm">
          <Button
            label={`Delete ${noun}`}
            variant="destructive"
            isDisabled={save.isSaving || deletion.disabledReason !== undefined}
            onPress={() => setIsConfirming(true)}
          />
          {deletion.disabledReason !== undefined && !save.isSaving && (
            <Text variant="caption" color="textMuted" align="center">
              {deletion.disabledReason}
            </Text>
          )}
          <ConfirmDialog
            isVisible={isConfirming}
            isDestructive
            title={`Delete “${deletion.name}”?`}
            message={deletion.message}
            confirmLabel="Delete"
            onConfirm={() => {
              setIsConfirming(false);
              deletion.onConfirm();
            }}
            onDismiss={() => setIsConfirming(false)}
          />
        </Column>
      )}
      <UnsavedChangesGuard hasChanges={isDirty && !save.isSaving} />
    </StackScreen>
  );
}
