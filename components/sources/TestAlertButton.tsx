import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { testSourceEndpoint } from '@/domain/api/source-endpoints';
import { getMaintenanceEnd, type Source } from '@/domain/source';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { playHaptic } from '@/lib/haptics';

function describeEffect(source: Source, now: Date): string {
  if (getMaintenanceEnd(source, now)) return 'This source is in maintenance, so nobody is notified until that ends.';
  const audience = source.defaultAudience === 'team' ? 'the whole team' : 'whoever is on duty';
  return `It is a real ${source.defaultSeverity} alert for ${audience}, and follows your escalation policy.`;
}

export function TestAlertButton({ source, now }: { source: Source; now: Date }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useApiCommand(testSourceEndpoint, {
    onSuccess: ({ id }) => navigation.navigate('AlertDetail', { alertId: id }),
  });

  function sendTestAlert() {
    setIsConfirming(false);
    playHaptic('medium');
    command.mutate({ params: { sourceId: source.id } });
  }

  return (
    <>
      <Button
        label="Send test alert"
        icon="bell-ring-outline"
        size="large"
        isLoading={command.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Send a test alert?"
        message={describeEffect(source, now)}
        confirmLabel="Send"
        onConfirm={sendTestAlert}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
