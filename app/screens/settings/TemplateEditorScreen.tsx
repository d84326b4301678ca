import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScreenProps } from '@/app/navigation/routes';
import { AudienceChoice, CategoryChoice, SeverityChoice } from '@/components/compose/AlertChoices';
import { IconChoice } from '@/components/presets/IconChoice';
import { PresetEditorFrame } from '@/components/presets/PresetEditorFrame';
import { FormTextField } from '@/components/ui';
import { type AlertTemplate, createTemplateSchema } from '@/domain/alert-presets';
import { usePresets, usePresetSave } from '@/hooks/presets/usePresets';
import { putTemplate } from '@/lib/compose/edit-presets';
import { generateId } from '@/lib/generate-id';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const presets = usePresets();
  const { templates, categories } = presets;
  const save = usePresetSave();
  const [id] = useState(() => route.params.templateId ?? generateId());
  const [original] = useState(() => templates.find((template) => template.id === id));
  const otherTemplates = templates.filter((template) => template.id !== id);
  const { control, handleSubmit, formState } = useForm<AlertTemplate>({
    resolver: zodResolver(createTemplateSchema(otherTemplates, categories)),
    defaultValues: original ?? {
      id,
      title: '',
      icon: 'cog',
      severity: 'major',
      category: categories[0]?.name,
      audience: 'on_duty',
    },
  });

  return (
    <PresetEditorFrame
      noun="template"
      isDirty={formState.isDirty}
      save={save}
      onSubmit={handleSubmit((template) => save.savePresets(putTemplate(presets, template)))}
      deletion={
        original && {
          name: original.title,
          message: 'It disappears from New alert for the whole team.',
          onConfirm: () => save.savePresets({ categories, templates: otherTemplates }),
        }
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Alert title"
        hint="It also labels the tile, so keep it short"
      />
      <Controller control={control} name="severity" render={({ field }) => <SeverityChoice {...field} />} />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => <CategoryChoice {...field} error={fieldState.error?.message} />}
      />
      <Controller control={control} name="audience" render={({ field }) => <AudienceChoice {...field} />} />
      <Controller control={control} name="icon" render={({ field }) => <IconChoice {...field} />} />
    </PresetEditorFrame>
  );
}
