import type { Feature } from '@/app/navigation/stack';

export type ReportsParamList = {
  Hours: undefined;
  ResponseReport: undefined;
  CalendarFeed: undefined;
};

export const reportsFeature: Feature = {
  screens: [],
};
