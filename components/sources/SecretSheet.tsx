import { Banner, BottomSheet, Button, CopyField } from '@/components/ui';

interface SecretSheetProps {
  title: string;
  label: string;
  secret: string;
  usage: string;
  onDismiss: () => void;
}

/** Shows a secret that the server returns only once. */
export function SecretSheet({ title, label, secret, usage, onDismiss }: SecretSheetProps) {
  return (
    <BottomSheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" size="large" onPress={onDismiss} />}
    >
      <Banner tone="major" icon="eye-off-outline" title="Copy it now: it is shown only once" message={usage} />
      <CopyField label={label} value={secret} />
    </BottomSheet>
  );
}
