import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Toast } from '@/components/ui';
import { dismissToast, useToastStore } from '@/lib/stores/toast-store';

const TONES = { info: 'neutral', success: 'success', error: 'critical' } as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);

  // It stays mounted without a toast, because it does not avoid a keyboard that opened before it mounted.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        {toast && (
          <Toast
            key={toast.id}
            message={toast.message}
            tone={TONES[toast.tone]}
            action={toast.action}
            onDismiss={dismissToast}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
