import type { Routes } from '../route';

export type ActivityParams = { Activity: undefined };

export const activityRoutes: Routes<ActivityParams> = {
  Activity: { title: 'Activity', path: 'activity' },
};
