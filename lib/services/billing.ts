import type { Plan } from '@/domain/plan';

/** Every method rejects while billing is unreachable. Only the server writes the team's plan. */
export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(planId: Plan): Promise<void>;
  restore(): Promise<Plan>;
}
