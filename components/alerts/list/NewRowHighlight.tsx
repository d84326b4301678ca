import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@/domain/alert';
import { getServerNow } from '@/lib/stores/clock-store';
import { useAppTheme } from '@/lib/theme/theme';
import { motion, radii } from '@/lib/theme/tokens';

/** Outlines the row of an alert that has just arrived. Rows are recycled, so it needs the alert's id as its key. */
export function NewRowHighlight({ alert }: { alert: Alert }) {
  const { accent, glow } = useAppTheme().tones[alert.severity];
  const [isNew, setIsNew] = useState(() => getServerNow().getTime() - alert.createdAt.getTime() < motion.highlightMs);

  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => setIsNew(false), motion.highlightMs);
    return () => clearTimeout(timer);
  }, [isNew]);

  if (!isNew) return null;
  return (
    <View
      testID="new-row-highlight"
      style={[styles.outline, { borderColor: accent, boxShadow: `0 0 0 3px ${glow}` }]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: -1, borderRadius: radii.card, borderWidth: 2, pointerEvents: 'none' },
});
