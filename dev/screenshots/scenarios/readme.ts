import type { Scenario } from '@/dev/screenshots/scenario';

/** The sources of the README's pictures in docs/images/. */
export const scenarios: Scenario[] = [
  { name: 'alerts' },
  {
    name: 'alert-detail',
    async run({ page, navigate, demo }) {
      await navigate('AlertDetail', { alertId: demo.alertIds.boiler });
      await page.getByRole('button', { name: 'Play audio' }).click();
      await page.getByText(/^0:0[5-9] \//).waitFor();
    },
  },
  { name: 'duty', run: ({ openTab }) => openTab('Duty') },
  {
    name: 'new-alert',
    async run({ page, navigate }) {
      await navigate('NewAlert');
      await page.getByRole('textbox', { name: 'Title' }).fill('Conveyor 3 belt slipping');
    },
  },
];
