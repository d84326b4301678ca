import type { Plan } from '@/domain/plan';
import type { Billing } from '@/lib/services/billing';

/** Returns a set plan. */
export class FakeBilling implements Billing {
  plan: Plan = 'standard';
  isReachable = true;

  async getPlan() {
    this.assertReachable();
    return this.plan;
  }

  async purchase(planId: Plan) {
    this.assertReachable();
    this.plan = planId;
  }

  restore() {
    return this.getPlan();
  }

  private assertReachable() {
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }
}
