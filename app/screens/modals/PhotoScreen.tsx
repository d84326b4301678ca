import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { ZoomableView } from '@/components/alerts/media/ZoomableView';
import { ErrorState, StackScreen } from '@/components/ui';
import { usePhoto } from '@/hooks/media/usePhoto';
import { useAppTheme } from '@/lib/theme/theme';

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  const { colors } = useAppTheme();
  const { status, imageProps, retry } = usePhoto(route.params.url);
  return (
    <StackScreen title="Photo" leading="close" isScrollable={false}>
      {status === 'failed' ? (
        <ErrorState title="Photo unavailable" message="Check your connection and try again." onRetry={retry} />
      ) : (
        <ZoomableView>
          <Image
            {...imageProps}
            alt="The alert's photo"
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          {status === 'loading' && (
            <ActivityIndicator
              aria-label="Loading"
              size="large"
              color={colors.textMuted}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ZoomableView>
      )}
    </StackScreen>
  );
}
