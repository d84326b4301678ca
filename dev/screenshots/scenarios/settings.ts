import path from 'node:path';
import { membersCollection } from '@/domain/collections';
import { runTransaction } from '@/functions/src/db/run-transaction';
import type { Scenario, ScenarioContext } from '../scenario';

const PHOTO_PATH = path.join(__dirname, '../../../assets/images/icon.png');

function pressButton({ page }: ScenarioContext, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Returns a `run` that opens `route` and presses each of `buttonNames`. */
function openScreen(
  route: 'Settings' | 'Profile' | 'PhoneNumber' | 'Passkeys' | 'Plan',
  ...buttonNames: (string | RegExp)[]
) {
  return async (context: ScenarioContext) => {
    await context.navigate(route);
    for (const name of buttonNames) await pressButton(context, name);
  };
}

async function choosePhoto(context: ScenarioContext) {
  const fileChooser = context.page.waitForEvent('filechooser');
  await openScreen('Profile', 'Change photo', 'Choose from gallery')(context);
  await (await fileChooser).setFiles(PHOTO_PATH);
}

function setLongName({ server, member }: ScenarioContext) {
  return runTransaction(server.context, (transaction) =>
    transaction.update(membersCollection, member.id, {
      displayName: 'Maximiliane Alexandra Freifrau von Hohenlohe-Schillingsfürst',
    }),
  );
}

export const scenarios: Scenario[] = [
  { name: 'manager', run: openScreen('Settings') },
  {
    name: 'end',
    async run({ navigate, scrollToEnd }) {
      await navigate('Settings');
      await scrollToEnd();
    },
  },
  {
    name: 'responder-offline',
    role: 'responder',
    async run({ navigate, goOffline }) {
      await navigate('Settings');
      await goOffline();
    },
  },
  { name: 'long-name', team: 'empty', prepare: setLongName, run: openScreen('Settings') },
  { name: 'delete-account', run: openScreen('Settings', 'Delete account') },

  { name: 'profile', run: openScreen('Profile') },
  { name: 'profile-free', team: 'empty', plan: 'free', prepare: setLongName, run: openScreen('Profile') },
  { name: 'profile-photo-menu', run: openScreen('Profile', 'Change photo') },
  { name: 'profile-photo', team: 'empty', plan: 'standard', run: choosePhoto },
  {
    name: 'profile-upload-failed',
    async run(context) {
      await context.failApi('/media');
      await choosePhoto(context);
    },
  },

  { name: 'phone-number', run: openScreen('PhoneNumber') },
  {
    name: 'phone-number-code',
    team: 'empty',
    async run(context) {
      await context.navigate('PhoneNumber');
      await context.page.getByLabel('Mobile number').fill('+49 171 392 00 50');
      await pressButton(context, 'Send code');
    },
  },

  { name: 'passkeys', team: 'empty', run: openScreen('Passkeys', 'Add a passkey', 'Add a passkey') },
  { name: 'passkeys-empty', run: openScreen('Passkeys') },
  { name: 'passkeys-loading', prepare: ({ stallApi }) => stallApi('/passkeys'), run: openScreen('Passkeys') },
  { name: 'passkeys-error', prepare: ({ failApi }) => failApi('/passkeys'), run: openScreen('Passkeys') },

  { name: 'plan-free', plan: 'free', run: openScreen('Plan') },
  {
    name: 'plan-unreachable',
    async run({ page, navigate }) {
      await page.evaluate(() => void (devControls.services.billing.isReachable = false));
      await navigate('Plan');
    },
  },
  { name: 'plan-downgrade', run: openScreen('Plan', 'Switch to Free') },
  { name: 'plan-responder', role: 'responder', plan: 'enterprise', run: openScreen('Plan') },
];
