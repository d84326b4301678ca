import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/lib/theme/theme';

const GRADIENT_HEIGHT = 120;

/** The background, top and side safe areas, and keyboard avoidance that all screens share. */
export function ScreenFrame({ gradientColor, children }: { gradientColor?: string; children: ReactNode }) {
  const { background } = useAppTheme().colors;
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: background, paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {gradientColor !== undefined && (
        <LinearGradient
          colors={[gradientColor, background]}
          style={[styles.gradient, { height: top + GRADIENT_HEIGHT }]}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
});
