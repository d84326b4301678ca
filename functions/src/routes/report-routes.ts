import { calendarFeedRoutes } from './calendar-feed-routes';

export const reportRoutes = [...calendarFeedRoutes];
