import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const LONG_MESSAGE =
  'The manual is at https://docs.plant.example/boilers/blr-02/burner-management/flame-sensor-replacement.pdf\n' +
  'Isolate the gas train first, wait ten minutes, and only then open the burner door.';

const openTeamChannel = ({ navigate, team }: ScenarioContext) => navigate('ChatChannel', { channelId: team.teamId });

async function sendMessage({ page }: ScenarioContext, text: string) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'channels', run: ({ openTab }) => openTab('Chat') },
  { name: 'channels-empty', team: 'empty', run: ({ openTab }) => openTab('Chat') },
  {
    name: 'channels-loading',
    prepare: ({ stallFirestore }) => stallFirestore('chatChannels'),
    run: ({ openTab }) => openTab('Chat'),
  },
  { name: 'conversation', run: openTeamChannel },
  { name: 'thread', run: ({ navigate, demo }) => navigate('ChatChannel', { channelId: demo.alertIds.historian }) },
  { name: 'thread-empty', run: ({ navigate, demo }) => navigate('ChatChannel', { channelId: demo.alertIds.boiler }) },
  {
    name: 'pending',
    team: 'empty',
    async run(context) {
      await openTeamChannel(context);
      await sendMessage(context, LONG_MESSAGE);
      await context.goOffline();
      await sendMessage(context, 'No signal in the boiler house. Back in ten minutes.');
    },
  },
  {
    // The rules refuse a message to an alert that does not exist.
    name: 'failed',
    team: 'empty',
    async run(context) {
      await context.navigate('ChatChannel', { channelId: 'unknown' });
      await sendMessage(context, 'On my way.');
      const toast = context.page.getByText("Your message wasn't sent.");
      await toast.waitFor();
      await toast.waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'error',
    async run(context) {
      await context.failFirestore();
      await openTeamChannel(context);
    },
  },
];
