import type { Scenario } from '@/dev/screenshots/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'offline',
    async run({ openTab, goOffline }) {
      await openTab('Team');
      await goOffline();
    },
  },
];
