import { Platform, StyleSheet, View } from 'react-native';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { openUrl } from '@/lib/open-url';
import { useServices } from '@/lib/services/app-services';
import type { NightMapProps } from '@/lib/services/night-map';
import { MIN_TOUCH_TARGET, spacing } from '@/lib/theme/tokens';

function getMapsUrl({ lat, lon }: NightMapProps): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${position}&q=Alert` : `geo:${position}?q=${position}`;
}

export function AlertMap({ lat, lon }: NightMapProps) {
  const { NightMap } = useServices();
  const coordinates = `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`Map of ${coordinates}`} style={styles.map}>
        <NightMap lat={lat} lon={lon} />
      </View>
      <Row justify="space-between" isWrapping style={styles.footer}>
        <Text variant="bodySmall" color="textMuted" isTabular selectable>
          {coordinates}
        </Text>
        <Touchable
          role="link"
          aria-label="Open in Maps"
          onPress={() => openUrl(getMapsUrl({ lat, lon }))}
          style={styles.link}
        >
          <Text variant="label" color="link">
            Open in Maps
          </Text>
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  // Touches pass through, so that a drag on the map scrolls the screen.
  map: { height: 132, pointerEvents: 'none' },
  footer: { paddingLeft: spacing.md },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
});
