import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useFieldStyles } from './field-styles';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';

const CONFIRMATION_MS = 2000;

interface CopyFieldProps {
  label: string;
  value: string;
  /** Shortens the value to one line. All of it is still copied. */
  isCompact?: boolean;
}

export function CopyField({ label, value, isCompact }: CopyFieldProps) {
  const styles = useFieldStyles();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyValue() {
    await setStringAsync(value);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility('Copied');
  }

  return (
    <View style={[styles.frame, styles.row]}>
      <Column isFlexible style={styles.texts}>
        <Text variant="caption" color={isCopied ? 'success' : 'textMuted'}>
          {isCopied ? 'Copied' : label}
        </Text>
        <Text
          variant="bodySmall"
          selectable={!isCompact}
          numberOfLines={isCompact ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {value}
        </Text>
      </Column>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        color={isCopied ? 'success' : 'text'}
        label={`Copy ${label}`}
        variant="muted"
        shape="square"
        onPress={copyValue}
      />
    </View>
  );
}
