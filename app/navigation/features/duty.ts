import type { Feature } from '@/app/navigation/stack';

export type DutyParamList = {};

export const dutyFeature: Feature = {
  screens: [],
};
