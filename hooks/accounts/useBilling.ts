import { useMutation, useQuery } from '@tanstack/react-query';
import type { Plan } from '@/domain/plan';
import { PLAN_NAMES } from '@/lib/format/plan-names';
import { useServices } from '@/lib/services/app-services';
import { showToast } from '@/lib/stores/toast-store';

function showBillingError(): void {
  showToast("Can't reach billing. Your plan hasn't changed.", { tone: 'error' });
}

/** The plan that applies is the session's `team.plan`, which is live and stored on the phone. */
export function useBilling() {
  const { billing } = useServices();
  const planQuery = useQuery({ queryKey: ['billing-plan'], queryFn: () => billing.getPlan() });
  const purchase = useMutation({ mutationFn: (plan: Plan) => billing.purchase(plan), onError: showBillingError });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (plan) => showToast(`Billing has your team on ${PLAN_NAMES[plan]}`),
    onError: showBillingError,
  });

  return { isUnreachable: planQuery.isError, retry: () => void planQuery.refetch(), purchase, restore };
}
