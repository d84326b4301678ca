import type { Plan } from '@/domain/plan';

/** Every method rejects while billing is unreachable. Only the server writes the team's plan. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /** Resolves once the checkout has opened. The plan changes when the server receives the billing event. */
  purchase(planId: Plan): Promise<'started' | 'unavailable'>;
  /** A plan belongs to the team and not to a phone, so this reads the latest one. */
  restore(): Promise<Plan>;
}
