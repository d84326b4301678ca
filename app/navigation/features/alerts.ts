import type { Feature } from '@/app/navigation/stack';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
};

export const alertsFeature: Feature = {
  screens: [],
};
