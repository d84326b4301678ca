import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const signIn = ({ page, member }: ScenarioContext) =>
  page.evaluate((userId) => devControls.signInAs(userId), member.id);

const acknowledgeAlert = ({ page }: ScenarioContext) =>
  page.getByRole('button', { name: /^Acknowledge Boiler/ }).click();

export const scenarios: Scenario[] = [
  {
    name: 'session-loading',
    role: 'signed-out',
    prepare: ({ stallFirestore }) => stallFirestore(),
    run: signIn,
  },
  {
    name: 'session-error',
    role: 'signed-out',
    prepare: ({ failFirestore }) => failFirestore(),
    run: signIn,
  },
  {
    name: 'offline',
    async run(context) {
      await context.goOffline();
      await acknowledgeAlert(context);
    },
  },
  {
    name: 'server-unavailable',
    prepare: ({ failApi }) => failApi('/acknowledge'),
    run: acknowledgeAlert,
  },
  {
    name: 'sign-out-with-queued-action',
    async run(context) {
      await context.goOffline();
      await acknowledgeAlert(context);
      await context.navigate('Settings');
      await context.page.getByRole('button', { name: /^Sign out/ }).click();
    },
  },
];
