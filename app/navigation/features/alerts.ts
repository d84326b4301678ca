import { defineScreen, type Feature } from '@/app/navigation/stack';
import { AlertDetailScreen } from '@/app/screens/alerts/AlertDetailScreen';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
};

export const alertsFeature: Feature = {
  screens: [defineScreen('AlertDetail', AlertDetailScreen)],
};
