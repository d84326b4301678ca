import type { Plan } from '@/domain/plan';

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', standard: 'Standard', enterprise: 'Enterprise' };
