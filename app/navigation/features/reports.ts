import { defineScreen, type Feature } from '@/app/navigation/stack';
import { CalendarFeedScreen } from '@/app/screens/reports/CalendarFeedScreen';
import { HoursScreen } from '@/app/screens/reports/HoursScreen';
import { ResponseReportScreen } from '@/app/screens/reports/ResponseReportScreen';
import { SessionCorrectionScreen } from '@/app/screens/reports/SessionCorrectionScreen';
import type { RangeChoice } from '@/lib/reports/range-presets';

export type ReportsParamList = {
  /** Without params, the signed-in member's own hours. */
  Hours: { userId: string; rangeChoice?: RangeChoice } | undefined;
  SessionCorrection: { sessionId: string };
  ResponseReport: undefined;
  CalendarFeed: undefined;
};

export const reportsFeature: Feature = {
  screens: [
    defineScreen('Hours', HoursScreen),
    defineScreen('SessionCorrection', SessionCorrectionScreen, { presentation: 'modal' }),
    defineScreen('ResponseReport', ResponseReportScreen),
    defineScreen('CalendarFeed', CalendarFeedScreen),
  ],
};
