import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { spacing } from '@/lib/theme/tokens';
import { LinkedText } from './LinkedText';

const COLLAPSED_PARAM_COUNT = 6;

export function AlertParams({ alert: { category, params } }: { alert: Alert }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = [
    { key: 'Category', value: category },
    ...(isExpanded ? params : params.slice(0, COLLAPSED_PARAM_COUNT)),
  ];
  return (
    <Card>
      {rows.map(({ key, value }, index) => (
        <View key={index} style={styles.row}>
          <Text variant="bodySmall" color="textMuted">
            {key}
          </Text>
          <LinkedText text={value} variant="label" />
        </View>
      ))}
      {params.length > COLLAPSED_PARAM_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${params.length} parameters`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
