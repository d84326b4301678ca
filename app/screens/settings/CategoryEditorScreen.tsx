import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { IconChoice } from '@/components/presets/IconChoice';
import { PresetEditorFrame } from '@/components/presets/PresetEditorFrame';
import { FormTextField } from '@/components/ui';
import { type AlertCategory, createCategorySchema } from '@/domain/alert-presets';
import { formatList } from '@/domain/text';
import { usePresets, usePresetSave } from '@/hooks/presets/usePresets';
import { putCategory } from '@/lib/compose/edit-presets';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const presets = usePresets();
  const { templates, categories } = presets;
  const save = usePresetSave();
  const [original] = useState(() => categories.find(({ name }) => name === route.params.name));
  const otherCategories = categories.filter(({ name }) => name !== original?.name);
  const { control, handleSubmit, formState } = useForm<AlertCategory>({
    resolver: zodResolver(createCategorySchema(otherCategories)),
    defaultValues: original ?? { name: '', icon: 'cog' },
  });

  function getDeleteDisabledReason(): string | undefined {
    const titles = templates.filter(({ category }) => category === original?.name).map(({ title }) => `“${title}”`);
    if (titles.length > 0) return `To delete it, first give ${formatList(titles)} another category.`;
    return otherCategories.length === 0 ? 'A team needs at least one category.' : undefined;
  }

  return (
    <PresetEditorFrame
      noun="category"
      isDirty={formState.isDirty}
      save={save}
      onSubmit={handleSubmit((category) => save.savePresets(putCategory(presets, category, original?.name)))}
      deletion={
        original && {
          name: original.name,
          message: 'Existing alerts keep this category.',
          disabledReason: getDeleteDisabledReason(),
          onConfirm: () => save.savePresets({ templates, categories: otherCategories }),
        }
      }
    >
      <FormTextField control={control} name="name" label="Category name" />
      <Controller control={control} name="icon" render={({ field }) => <IconChoice {...field} />} />
    </PresetEditorFrame>
  );
}
