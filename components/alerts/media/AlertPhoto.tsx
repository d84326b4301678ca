import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Skeleton } from '@/components/ui';
import type { Attachment } from '@/domain/alert';
import { usePhoto } from '@/hooks/media/usePhoto';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { MediaFailure } from './MediaFailure';

const PHOTO_HEIGHT = 180;

export function AlertPhoto({ attachment: { url } }: { attachment: Attachment }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { status, imageProps, retry } = usePhoto(url);

  if (status === 'failed') {
    return (
      <Card>
        <MediaFailure kind="photo" onRetry={retry} />
      </Card>
    );
  }
  return (
    <Card accessibilityLabel="View photo" onPress={() => navigation.navigate('Photo', { url })} style={styles.card}>
      {status === 'loading' && <Skeleton height={PHOTO_HEIGHT} radius={0} />}
      <Image {...imageProps} testID="alert-photo" alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      {status === 'loaded' && (
        <View style={styles.badge}>
          <Icon name="arrow-expand" size={18} color="onFill" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { height: PHOTO_HEIGHT, padding: 0 },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
  },
}));
