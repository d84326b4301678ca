import type { Page } from 'playwright-core';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { type AlertPresets, MAX_CATEGORY_COUNT, MAX_TEMPLATE_COUNT, PRESET_ICONS } from '@/domain/alert-presets';
import { updatePresetsEndpoint } from '@/domain/api/preset-endpoints';

const LONG_CATEGORY = 'Compressed air and technical gases 1';
const FULL_PRESETS: AlertPresets = {
  categories: PRESET_ICONS.slice(0, MAX_CATEGORY_COUNT).map((icon, index) => ({
    icon,
    name: index === 0 ? LONG_CATEGORY : `Hall ${index}`,
  })),
  templates: PRESET_ICONS.slice(-MAX_TEMPLATE_COUNT).map((icon, index) => ({
    id: `template-${index}`,
    icon,
    title: index === 1 ? 'Forklift blocked the emergency exit in the loading bay' : `Line ${index + 1} stopped`,
    severity: index < 3 ? 'critical' : 'major',
    category: LONG_CATEGORY,
    audience: 'on_duty',
  })),
};

/** Stands in for a photo. The app converts it to JPEG. */
const GAUGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><rect width="1200" height="900" fill="#56626e"/>
<rect y="640" width="1200" height="130" fill="#c9a227"/><rect x="565" y="560" width="70" height="90" fill="#9aa5b1"/>
<circle cx="600" cy="390" r="210" fill="#f4f1ea" stroke="#2b323a" stroke-width="26"/>
<path d="M690 260a158 158 0 0 1 52 200" fill="none" stroke="#d33" stroke-width="24"/>
<path d="M600 390 738 340" stroke="#222" stroke-width="12" stroke-linecap="round"/><circle cx="600" cy="390" r="22" fill="#222"/></svg>`;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const fillField = (page: Page, name: string, text: string) => page.getByRole('textbox', { name }).last().fill(text);

function storePresets(presets: AlertPresets) {
  return async ({ server, member }: ScenarioContext) =>
    server.call(await server.signIn(member), updatePresetsEndpoint, { body: presets });
}

async function addPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await (await fileChooser).setFiles({ name: 'gauge.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(GAUGE_SVG) });
  await page.getByText('Photo added').waitFor();
}

async function sendWithPhoto({ page }: ScenarioContext): Promise<void> {
  await fillField(page, 'Title', 'Gas pressure too high');
  await addPhoto(page);
  await pressButton(page, 'Send alert');
}

function createFormScenario(name: string, { run, ...options }: Partial<Scenario> = {}): Scenario {
  return {
    name,
    ...options,
    async run(context) {
      await context.navigate('NewAlert');
      await run?.(context);
    },
  };
}

function createLocationScenario(name: string, prepare: Scenario['prepare']): Scenario {
  return createFormScenario(`location-${name}`, { prepare, run: ({ scrollToEnd }) => scrollToEnd() });
}

async function openAudioAlert({ navigate, demo }: ScenarioContext): Promise<void> {
  await navigate('AlertDetail', { alertId: demo.alertIds.boiler });
}

export const scenarios: Scenario[] = [
  createFormScenario('form', {
    role: 'responder',
    run: ({ page }) => fillField(page, 'Title', 'Conveyor 3 belt slipping'),
  }),
  createFormScenario('form-error', { run: ({ page }) => pressButton(page, 'Send alert') }),
  createFormScenario('form-all-categories', { run: ({ page }) => page.getByLabel(/^Show all/).click() }),
  createFormScenario('form-offline', { run: ({ goOffline }) => goOffline() }),
  createFormScenario('form-many-templates', { team: 'empty', prepare: storePresets(FULL_PRESETS) }),
  createFormScenario('form-no-templates', { team: 'empty', prepare: storePresets({ ...FULL_PRESETS, templates: [] }) }),
  createFormScenario('form-photo', {
    async run({ page, scrollToEnd }) {
      await addPhoto(page);
      await scrollToEnd();
    },
  }),

  createLocationScenario('undetermined', ({ page }) => page.context().clearPermissions()),
  createLocationScenario('denied', async ({ page }) => {
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
  }),
  createLocationScenario('unavailable', ({ page }) => page.context().setGeolocation(null)),
  createLocationScenario('slow', ({ page }) => page.evaluate('navigator.geolocation.getCurrentPosition = () => {}; 0')),

  createFormScenario('sent-photo', {
    team: 'empty',
    async run(context) {
      await sendWithPhoto(context);
      await context.page.getByLabel('View photo').waitFor();
    },
  }),
  createFormScenario('sent-photo-full-screen', {
    team: 'empty',
    async run(context) {
      await sendWithPhoto(context);
      await pressButton(context.page, 'View photo');
    },
  }),
  createFormScenario('sent-photo-uploading', {
    team: 'empty',
    prepare: ({ stallApi }) => stallApi('/media'),
    run: sendWithPhoto,
  }),
  createFormScenario('sent-photo-unavailable', {
    team: 'empty',
    prepare: ({ failApi }) => failApi('/media/'),
    async run(context) {
      await sendWithPhoto(context);
      await context.page.getByText('Photo unavailable').waitFor();
    },
  }),
  createFormScenario('sent-offline', {
    team: 'empty',
    async run(context) {
      await context.goOffline();
      await sendWithPhoto(context);
    },
  }),

  {
    name: 'audio-playing',
    team: 'fresh-demo',
    async run(context) {
      await openAudioAlert(context);
      await pressButton(context.page, 'Play audio');
      await context.page.getByText(/^0:0[3-9] \//).waitFor();
    },
  },
  { name: 'audio-loading', team: 'fresh-demo', prepare: ({ stallApi }) => stallApi('/media/'), run: openAudioAlert },
  { name: 'audio-unavailable', team: 'fresh-demo', prepare: ({ failApi }) => failApi('/media/'), run: openAudioAlert },

  { name: 'presets', run: ({ navigate }) => navigate('AlertPresets') },
  { name: 'presets-responder', role: 'responder', run: ({ navigate }) => navigate('AlertPresets') },
  {
    name: 'presets-full',
    team: 'empty',
    prepare: storePresets(FULL_PRESETS),
    run: ({ navigate }) => navigate('AlertPresets'),
  },
  { name: 'presets-template', run: ({ navigate }) => navigate('TemplateEditor', { templateId: 'leak' }) },
  { name: 'presets-category', run: ({ navigate }) => navigate('CategoryEditor', { name: 'Machine' }) },
  {
    name: 'presets-save-failed',
    prepare: ({ failApi }) => failApi('/alert-presets'),
    async run({ page, navigate }) {
      await navigate('CategoryEditor', {});
      await fillField(page, 'Category name', 'Logistics');
      await pressButton(page, 'Save category');
    },
  },
];
