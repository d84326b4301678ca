import { z } from 'zod';
import { audienceSchema, MAX_CATEGORY_LENGTH, MAX_TITLE_LENGTH } from './alert';
import { idSchema } from './primitives';
import { severitySchema } from './severity';

/** The Material Community icons that a category or template can use. */
export const PRESET_ICONS = [
  'cog',
  'server',
  'office-building',
  'shield-alert',
  'account-alert',
  'engine-off',
  'water-alert',
  'fire',
  'flash',
  'thermometer-alert',
  'database',
  'lan',
  'boom-gate',
  'wrench',
  'medical-bag',
  'truck',
] as const;
const presetIconSchema = z.enum(PRESET_ICONS);

export const categoryNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_CATEGORY_LENGTH, `Use at most ${MAX_CATEGORY_LENGTH} characters`);

export const alertTitleSchema = z
  .string('Enter a title')
  .trim()
  .min(1, 'Enter a title')
  .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`);

export const alertCategorySchema = z.object({ name: categoryNameSchema, icon: presetIconSchema });
export type AlertCategory = z.infer<typeof alertCategorySchema>;

export const alertTemplateSchema = z.object({
  id: idSchema,
  title: alertTitleSchema,
  icon: presetIconSchema,
  severity: severitySchema,
  category: categoryNameSchema,
  audience: audienceSchema,
});
export type AlertTemplate = z.infer<typeof alertTemplateSchema>;

export const DEFAULT_CATEGORIES: AlertCategory[] = [
  { name: 'Machine', icon: 'cog' },
  { name: 'IT', icon: 'server' },
  { name: 'Building', icon: 'office-building' },
  { name: 'Safety', icon: 'shield-alert' },
];

export const DEFAULT_TEMPLATES: AlertTemplate[] = [
  {
    id: 'need-help',
    title: 'Need help',
    icon: 'account-alert',
    severity: 'critical',
    category: 'Safety',
    audience: 'team',
  },
  {
    id: 'line-stopped',
    title: 'Line stopped',
    icon: 'engine-off',
    severity: 'critical',
    category: 'Machine',
    audience: 'on_duty',
  },
  { id: 'leak', title: 'Leak', icon: 'water-alert', severity: 'major', category: 'Building', audience: 'on_duty' },
];
