import type { Page } from 'playwright-core';
import { generateId } from '@/functions/src/identifiers';
import type { Scenario } from '../scenario';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

/** Uses a new address each time, because the limits on codes count per address. */
async function requestCode(page: Page) {
  await page.getByLabel('Email address').fill(`ana.keller@plant-${generateId().slice(0, 4)}.example`);
  await pressButton(page, 'Send code');
}

const signedOutScenarios: Scenario[] = [
  { name: 'email' },
  {
    name: 'phone-invalid',
    async run({ page }) {
      await page.getByRole('radio', { name: 'Phone' }).click();
      await page.getByLabel('Mobile number').fill('0171 3920001');
      await pressButton(page, 'Send code');
    },
  },
  {
    name: 'sending',
    async run({ page, stallApi }) {
      await stallApi('/sign-in');
      await requestCode(page);
    },
  },
  {
    name: 'error',
    async run({ page, failApi }) {
      await failApi('/sign-in');
      await requestCode(page);
    },
  },
  { name: 'code', run: ({ page }) => requestCode(page) },
  {
    name: 'code-wrong',
    async run({ page }) {
      await requestCode(page);
      await page.getByLabel('Code', { exact: true }).fill('482913');
    },
  },
  { name: 'no-passkey', run: ({ page }) => pressButton(page, 'Sign in with a passkey') },
];

export const scenarios = signedOutScenarios.map((scenario): Scenario => ({ ...scenario, role: 'signed-out' }));
