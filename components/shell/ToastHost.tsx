import { Toast } from '@/components/ui';
import { dismissToast, useToastStore } from '@/lib/stores/toast-store';

const TONES = { info: 'neutral', success: 'success', error: 'critical' } as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <Toast
      key={toast.id}
      message={toast.message}
      tone={TONES[toast.tone]}
      action={toast.action}
      onDismiss={dismissToast}
    />
  );
}
