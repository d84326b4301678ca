import type { Page } from 'playwright-core';
import type { RootStackParamList, TabParamList } from '@/app/navigation/routes';

const TRANSITION_MS = 400;
const FIRESTORE_LISTEN_PATH = '/Listen/channel';

/** What a scenario can do to the app, beyond Playwright's own actions. */
export function createPageControls(page: Page, apiUrl: string) {
  const matchApiRequest = (pathPart: string) => (url: URL) =>
    url.href.startsWith(apiUrl) && url.href.includes(pathPart);

  async function navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
    const action: { type: string; payload: object } = { type: 'NAVIGATE', payload: { name, params, pop: true } };
    await page.evaluate((navigateAction) => devControls.navigation.dispatch(navigateAction), action);
    await page.waitForTimeout(TRANSITION_MS);
  }

  return {
    page,
    navigate,
    openTab: (screen: keyof TabParamList) => navigate('Tabs', { screen }),

    /** Waits for pending data first, so that the screen has something stored to show. */
    async goOffline() {
      await waitUntilLoaded(page);
      await page.context().setOffline(true);
      await page.evaluate(() => devControls.disconnectFirestore());
    },

    /** API requests whose URL contains `pathPart` get no answer. */
    stallApi: (pathPart: string) => page.route(matchApiRequest(pathPart), () => undefined),

    failApi: (pathPart: string) =>
      page.route(matchApiRequest(pathPart), (route) =>
        route.fulfill({
          status: 503,
          json: { error: { code: 'unavailable', message: 'Rousewell is unavailable. Try again in a moment.' } },
        }),
      ),

    /** New listeners get no answer, starting with the first one whose request contains `collectionId`. */
    stallFirestore: (collectionId = '') =>
      page.route(
        (url) => url.pathname.endsWith(FIRESTORE_LISTEN_PATH),
        (route) => (route.request().postData()?.includes(collectionId) ? undefined : route.continue()),
      ),

    /** New listeners with nothing stored report an error. */
    failFirestore: () => page.evaluate(() => devControls.disconnectFirestore()),

    scrollToEnd: async () => {
      await waitUntilLoaded(page);
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
            element.scrollTop = element.scrollHeight;
        }
      });
    },
  };
}

export type PageControls = ReturnType<typeof createPageControls>;

const QUIET_MS = 500;
const LOADING_TIMEOUT_MS = 5000;

/** Waits until no skeleton is shown and the text has stopped changing. A loading state runs into the timeout. */
export async function waitUntilLoaded(page: Page): Promise<void> {
  const deadlineMs = Date.now() + LOADING_TIMEOUT_MS;
  // Digits are left out, because countdowns never stop changing.
  const getText = () => page.evaluate(() => document.body.innerText.replace(/\d/g, ''));
  while (Date.now() < deadlineMs) {
    const previousText = await getText();
    await page.waitForTimeout(QUIET_MS);
    const skeletonCount = await page.getByLabel('Loading').filter({ visible: true }).count();
    if (skeletonCount === 0 && previousText === (await getText())) return;
  }
}
