import { z } from 'zod';
import { audienceSchema, MAX_CATEGORY_LENGTH, MAX_TITLE_LENGTH } from './alert';
import { createNameSchema, idSchema } from './primitives';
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
export type PresetIcon = z.infer<typeof presetIconSchema>;

export const MAX_TEMPLATE_COUNT = 9;
export const MAX_CATEGORY_COUNT = 12;

export const categoryNameSchema = createNameSchema(MAX_CATEGORY_LENGTH);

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

const includesName = (names: readonly string[], name: string) =>
  names.some((other) => other.toLowerCase() === name.toLowerCase());

/** Validates a category that is to be listed with `otherCategories`. */
export function createCategorySchema(otherCategories: readonly AlertCategory[]) {
  const otherNames = otherCategories.map(({ name }) => name);
  return alertCategorySchema.refine(({ name }) => !includesName(otherNames, name), {
    path: ['name'],
    error: 'Another category has this name',
  });
}

/** Validates a template that is to be listed with `otherTemplates`. */
export function createTemplateSchema(otherTemplates: readonly AlertTemplate[], categories: readonly AlertCategory[]) {
  const otherTitles = otherTemplates.map(({ title }) => title);
  return alertTemplateSchema
    .refine(({ title }) => !includesName(otherTitles, title), {
      path: ['title'],
      error: 'Another template has this title',
    })
    .refine(({ id }) => otherTemplates.every((other) => other.id !== id), {
      path: ['id'],
      error: 'Another template has this id',
    })
    .refine(({ category }) => categories.some(({ name }) => name === category), {
      path: ['category'],
      error: "Choose one of your team's categories",
    });
}

export const alertPresetsSchema = z
  .object({
    templates: z
      .array(alertTemplateSchema)
      .max(MAX_TEMPLATE_COUNT, `A team can have at most ${MAX_TEMPLATE_COUNT} templates`),
    categories: z
      .array(alertCategorySchema)
      .min(1, 'Keep at least one category')
      .max(MAX_CATEGORY_COUNT, `A team can have at most ${MAX_CATEGORY_COUNT} categories`),
  })
  .superRefine(
    ({ templates, categories }, context) => {
      function addIssues(itemPath: PropertyKey[], { error }: { error?: z.ZodError }) {
        error?.issues.forEach(({ path, message }) =>
          context.addIssue({ code: 'custom', path: [...itemPath, ...path], message }),
        );
      }
      categories.forEach((category, index) =>
        addIssues(['categories', index], createCategorySchema(categories.slice(0, index)).safeParse(category)),
      );
      templates.forEach((template, index) =>
        addIssues(
          ['templates', index],
          createTemplateSchema(templates.slice(0, index), categories).safeParse(template),
        ),
      );
    },
    // The comparisons are quadratic, so they run only on lists within the limits.
    { when: ({ issues }) => issues.length === 0 },
  );
export type AlertPresets = z.infer<typeof alertPresetsSchema>;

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
