import { z } from 'zod';
import type { Channel } from './channel';

export const PLANS = ['free', 'standard', 'enterprise'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

export function isChannelInPlan(plan: Plan, channel: Channel): boolean {
  return channel === 'push' || plan !== 'free';
}
