import { StyleSheet } from 'react-native';
import { LocalPhotoRow } from '@/components/alerts/media/LocalPhotoRow';
import { Button, IconButton, Row, Section } from '@/components/ui';
import { useAlertPhotoPicker } from '@/hooks/compose/useAlertPhotoPicker';
import type { LocalFile } from '@/lib/services/media-store';

export function PhotoField({
  value,
  onChange,
}: {
  value: LocalFile | null;
  onChange: (photo: LocalFile | null) => void;
}) {
  const { openPicker, isPicking } = useAlertPhotoPicker(onChange);
  const buttonProps = { variant: 'secondary', isDisabled: isPicking, style: styles.button } as const;
  return (
    <Section title="Photo (optional)">
      {value ? (
        <LocalPhotoRow
          photo={value}
          title="Photo added"
          subtitle="It is sent after the alert"
          trailing={<IconButton icon="trash-can-outline" label="Remove photo" onPress={() => onChange(null)} />}
        />
      ) : (
        <Row isWrapping>
          <Button {...buttonProps} label="Take photo" icon="camera-outline" onPress={() => openPicker('camera')} />
          <Button {...buttonProps} label="From gallery" icon="image-outline" onPress={() => openPicker('gallery')} />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
