import { getPresetsEndpoint, updatePresetsEndpoint } from '@/domain/api/preset-endpoints';
import { teamsCollection } from '@/domain/collections';
import { implementRoute } from '../http/route';

export const presetRoutes = [
  implementRoute(getPresetsEndpoint, async ({ transaction, caller }) => {
    const { templates, categories } = await transaction.getRequired(teamsCollection, caller.teamId);
    return { templates, categories };
  }),

  implementRoute(updatePresetsEndpoint, async ({ transaction, caller, body: presets }) => {
    transaction.update(teamsCollection, caller.teamId, presets);
    return presets;
  }),
];
