import type { ComponentProps } from 'react';
import { Banner, Button } from '@/components/ui';
import type { DeliveryFailure } from '@/domain/delivery';
import { ARRIVAL_TIMEOUT_MS, type TestAlertResult, useTestAlert } from '@/hooks/readiness/useTestAlert';
import { formatDuration } from '@/lib/format/duration';

const FAILURE_MESSAGES: Partial<Record<DeliveryFailure, string>> = {
  no_device: 'This phone is not one of your phones. Add it, then test again.',
  notifications_denied: 'Notifications are off on this phone. Turn them on, then test again.',
  invalid_recipient: "This phone's registration had expired. Test again.",
  not_configured: 'Push is not set up on your Rousewell server. Tell your manager.',
};
const GATEWAY_FAILURE_MESSAGE = 'The push service did not accept it. If this happens again, tell your manager.';

function describeResult(result: TestAlertResult): ComponentProps<typeof Banner> {
  switch (result.status) {
    case 'waiting':
      return { tone: 'info', icon: 'timer-sand', title: 'Waiting for the test alert', message: 'Only you get it.' };
    case 'arrived': {
      const message = "If you didn't hear it, check the volume.";
      return { tone: 'success', icon: 'check-circle', title: 'The test alert arrived', message };
    }
    case 'timedOut': {
      const message = `Nothing came within ${formatDuration(ARRIVAL_TIMEOUT_MS)}. Check the connection and battery saver.`;
      return { tone: 'major', icon: 'timer-alert-outline', title: 'The test alert has not arrived', message };
    }
    case 'failed': {
      const message = FAILURE_MESSAGES[result.failure] ?? GATEWAY_FAILURE_MESSAGE;
      return { tone: 'critical', icon: 'alert-circle', title: 'The test alert did not reach this phone', message };
    }
  }
}

export function TestAlertPanel() {
  const { result, isSending, sendTestAlert, finishTest } = useTestAlert();
  if (!result) {
    return (
      <Button
        label="Send me a test alert"
        icon="bell-ring"
        size="large"
        isLoading={isSending}
        onPress={sendTestAlert}
      />
    );
  }
  return (
    <>
      <Banner {...describeResult(result)} />
      <Button label="Finish test" variant="secondary" size="large" onPress={finishTest} />
    </>
  );
}
