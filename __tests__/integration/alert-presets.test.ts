import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import {
  type AlertCategory,
  type AlertPresets,
  type AlertTemplate,
  DEFAULT_CATEGORIES,
  DEFAULT_TEMPLATES,
  MAX_CATEGORY_COUNT,
  MAX_TEMPLATE_COUNT,
} from '@/domain/alert-presets';
import { getPresetsEndpoint, updatePresetsEndpoint } from '@/domain/api/preset-endpoints';

const server = setUpTestServer();
const category: AlertCategory = { name: 'Safety', icon: 'shield-alert' };
const template: AlertTemplate = {
  id: 'fire',
  title: 'Fire',
  icon: 'fire',
  severity: 'critical',
  category: 'Safety',
  audience: 'team',
};
const presets: AlertPresets = { templates: [template], categories: [category] };

const createNames = (count: number) => Array.from({ length: count }, (_, index) => `name-${index}`);

test("a manager replaces the presets of the manager's own team only", async () => {
  const [team, otherTeam] = await Promise.all([server.createTeam(), server.createTeam()]);

  await server.call(team.members[0], updatePresetsEndpoint, { body: presets });

  expect(await server.call(team.members[0], getPresetsEndpoint)).toEqual(presets);
  expect(await server.call(otherTeam.members[0], getPresetsEndpoint)).toEqual({
    templates: DEFAULT_TEMPLATES,
    categories: DEFAULT_CATEGORIES,
  });
});

test('a responder cannot replace the presets', async () => {
  const [, responder] = (await server.createTeam({ memberCount: 2 })).members;
  if (!responder) throw new Error('the sample team has fewer than two members');

  expect(await server.request(responder, updatePresetsEndpoint, { body: presets })).toMatchObject({ status: 403 });
});

test.each<[string, Partial<AlertPresets>, string]>([
  ['no category', { templates: [], categories: [] }, 'categories'],
  [
    'too many categories',
    { templates: [], categories: createNames(MAX_CATEGORY_COUNT + 1).map((name) => ({ ...category, name })) },
    'categories',
  ],
  [
    'too many templates',
    { templates: createNames(MAX_TEMPLATE_COUNT + 1).map((id) => ({ ...template, id, title: id })) },
    'templates',
  ],
  [
    'names that differ only in case and spaces',
    { categories: [category, { ...category, name: ' SAFETY' }] },
    'categories.1.name',
  ],
  ['a repeated title', { templates: [template, { ...template, id: 'other' }] }, 'templates.1.title'],
  ['a repeated id', { templates: [template, { ...template, title: 'Other' }] }, 'templates.1.id'],
  ['a blank title', { templates: [{ ...template, title: ' ' }] }, 'templates.0.title'],
  ['a template in an unknown category', { templates: [{ ...template, category: 'IT' }] }, 'templates.0.category'],
])('refuses %s, naming the field', async (_, change, fieldPath) => {
  const [manager] = (await server.createTeam()).members;

  const response = await server.request(manager, updatePresetsEndpoint, { body: { ...presets, ...change } });

  expect(response).toMatchObject({ status: 400, body: { error: { fields: { [fieldPath]: expect.any(String) } } } });
});
