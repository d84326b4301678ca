import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium, type Page } from 'playwright-core';
import { StartupError } from '@/dev/stack/startup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 20_000;

const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  narrow: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
export type PhoneSize = keyof typeof PHONES;

export function launchChromium(): Promise<Browser> {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new StartupError('Chromium is missing. Install it and put `chromium` on PATH.');
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none', '--disable-lcd-text'] });
}

/** Opens a blank page with its own storage, and with a phone's size and safe areas. */
export async function openPhonePage(browser: Browser, size: PhoneSize): Promise<Page> {
  const { viewport, insets } = PHONES[size];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    geolocation: { latitude: 53.5461, longitude: 9.9661 },
    permissions: ['geolocation', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}
