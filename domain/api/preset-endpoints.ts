import { z } from 'zod';
import { alertCategorySchema, alertPresetsSchema, alertTemplateSchema } from '../alert-presets';
import { defineEndpoint } from './endpoint';

const presetsResourceSchema = z.object({
  templates: z.array(alertTemplateSchema),
  categories: z.array(alertCategorySchema),
});

export const getPresetsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/alert-presets',
  summary: "Get the team's alert templates and categories",
  access: 'member',
  status: 200,
  response: presetsResourceSchema,
});

export const updatePresetsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/alert-presets',
  summary: 'Replace the alert templates and categories; existing alerts keep their category',
  access: 'manager',
  status: 200,
  body: alertPresetsSchema,
  response: presetsResourceSchema,
});
