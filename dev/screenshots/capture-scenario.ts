import path from 'node:path';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';
import { waitUntilLoaded } from './page-controls';
import type { Scenario, ScenarioContext } from './scenario';
import { findUnnamedControls } from './unnamed-controls';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const THEME_CHANGE_MS = 400;

export interface CaptureOptions {
  pageUrl: string;
  colorSchemes: ('light' | 'dark')[];
  /** Appended to the scenario's name in each file name. */
  suffix: string;
}

async function reachState(scenario: Scenario, context: ScenarioContext, pageUrl: string): Promise<void> {
  const { page, member } = context;
  // One id for all scenarios, so that they do not fill the member's list of devices.
  await page.addInitScript(() => localStorage.setItem('installation-id', 'preview'));
  await page.goto(pageUrl);
  await page.waitForFunction(() => 'devControls' in globalThis);
  if (scenario.notifications === 'denied') await page.evaluate(() => devControls.services.push.denyPermission());
  await scenario.prepare?.(context);

  if (scenario.role !== 'signed-out') {
    await page.evaluate((userId) => devControls.signInAs(userId), member.id);
    await page.waitForFunction(() => devControls.navigation.isReady());
  }
  await scenario.run?.(context);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await waitUntilLoaded(page);
}

/** Writes the scenario's screenshots, also when it fails, and returns its problems. */
export async function captureScenario(
  scenario: Scenario,
  context: ScenarioContext,
  { pageUrl, colorSchemes, suffix }: CaptureOptions,
): Promise<string[]> {
  const { page } = context;
  const problems = new Set<string>();
  page.on('pageerror', (error) => problems.add(`page error: ${error.stack?.slice(0, 600) ?? error.message}`));
  page.on('console', (message) => {
    // React logs the errors that a boundary catches, with their stack.
    if (message.type() === 'error' && /\n\s+at /.test(message.text())) problems.add(message.text().slice(0, 600));
  });

  await page.emulateMedia({ colorScheme: colorSchemes[0] });
  await reachState(scenario, context, pageUrl).catch((error: unknown) => problems.add(String(error)));

  for (const [index, colorScheme] of colorSchemes.entries()) {
    await page.emulateMedia({ colorScheme });
    if (index > 0) await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scenario.name}${suffix}.${colorScheme}.png`) });
  }
  return [...problems, ...(await findUnnamedControls(page))];
}
