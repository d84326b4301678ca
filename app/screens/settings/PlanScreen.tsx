import { useState } from 'react';
import { PlanCard } from '@/components/settings/PlanCard';
import { Banner, Button, ConfirmDialog, StackScreen, Text } from '@/components/ui';
import { useBilling } from '@/hooks/accounts/useBilling';
import { useSession } from '@/hooks/session/useSession';
import { PLAN_NAMES } from '@/lib/format/plan-names';

export function PlanScreen() {
  const { team, isManager } = useSession();
  const { isUnreachable, retry, purchase, restore } = useBilling();
  const [isConfirmingDowngrade, setIsConfirmingDowngrade] = useState(false);
  const isFree = team.plan === 'free';
  // Standard and Enterprise allow the same, so only one of them is shown.
  const otherPlan = isFree ? 'standard' : 'free';
  const isAwaitingCheckout = purchase.data === 'started' && purchase.variables !== team.plan;

  function confirmDowngrade() {
    setIsConfirmingDowngrade(false);
    purchase.mutate('free');
  }

  const footer = (
    <>
      <Button
        label={`${isFree ? 'Upgrade' : 'Switch'} to ${PLAN_NAMES[otherPlan]}`}
        variant={isFree ? 'primary' : 'secondary'}
        size="large"
        isLoading={purchase.isPending}
        onPress={() => (isFree ? purchase.mutate(otherPlan) : setIsConfirmingDowngrade(true))}
      />
      <Button label="Restore purchase" variant="text" isLoading={restore.isPending} onPress={() => restore.mutate()} />
    </>
  );

  return (
    <StackScreen title="Plan" footer={isManager && footer}>
      {isUnreachable && (
        <Banner
          tone="major"
          icon="cloud-off-outline"
          title="Can't reach billing"
          message={`Your last known plan, ${PLAN_NAMES[team.plan]}, applies.`}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {isAwaitingCheckout && (
        <Banner
          tone="info"
          icon="open-in-new"
          title="Finish in your browser"
          message="Your plan changes here as soon as the checkout is confirmed."
        />
      )}
      {purchase.data === 'unavailable' && (
        <Banner
          tone="info"
          icon="information-outline"
          title="This app has no checkout"
          message="Ask whoever runs your Rousewell server to change the plan."
        />
      )}
      {!isManager && <Banner tone="neutral" icon="lock-outline" title="Only a manager can change the plan" />}
      <PlanCard plan={team.plan} isCurrent />
      <PlanCard plan={otherPlan} isCurrent={false} />
      <Text variant="bodySmall" color="textMuted">
        Everything else is the same on every plan. On Free, an escalation level that uses texts or calls sends a push
        instead, so no level is ever silent.
      </Text>
      <ConfirmDialog
        isVisible={isConfirmingDowngrade}
        isDestructive
        title="Switch to Free?"
        message="Alert texts and calls stop for the whole team. Every alert goes out by push."
        confirmLabel="Continue"
        onConfirm={confirmDowngrade}
        onDismiss={() => setIsConfirmingDowngrade(false)}
      />
    </StackScreen>
  );
}
