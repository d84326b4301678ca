import type { AlertCategory, AlertPresets, AlertTemplate } from '@/domain/alert-presets';

function replaceOrAppend<Item>(items: readonly Item[], item: Item, isReplaced: (other: Item) => boolean): Item[] {
  return items.some(isReplaced) ? items.map((other) => (isReplaced(other) ? item : other)) : [...items, item];
}

export function putTemplate({ templates, categories }: AlertPresets, template: AlertTemplate): AlertPresets {
  return { categories, templates: replaceOrAppend(templates, template, ({ id }) => id === template.id) };
}

/** Replaces the category named `previousName`, in its templates too, or else adds `category`. */
export function putCategory(
  { templates, categories }: AlertPresets,
  category: AlertCategory,
  previousName: string | undefined,
): AlertPresets {
  return {
    categories: replaceOrAppend(categories, category, ({ name }) => name === previousName),
    templates: templates.map((template) =>
      template.category === previousName ? { ...template, category: category.name } : template,
    ),
  };
}
