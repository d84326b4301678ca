import type { Plan } from '@/domain/plan';
import type { Billing } from '@/lib/services/billing';

/** Returns a set plan, and completes every purchase at once. */
export class FakeBilling implements Billing {
  plan: Plan = 'standard';
  isReachable = true;

  /** `onPurchase` stands in for the billing event that makes the server write the plan. */
  constructor(private readonly onPurchase: (plan: Plan) => Promise<unknown> = async () => undefined) {}

  async getPlan() {
    this.assertReachable();
    return this.plan;
  }

  async purchase(planId: Plan) {
    this.assertReachable();
    await this.onPurchase(planId);
    this.plan = planId;
    return 'started' as const;
  }

  restore() {
    return this.getPlan();
  }

  private assertReachable() {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
