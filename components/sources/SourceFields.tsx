import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { AudienceChoice, CategoryChoice, SeverityChoice } from '@/components/compose/AlertChoices';
import { FormTextField, Text } from '@/components/ui';
import { SOURCE_DEFAULTS, type SourceSettings } from '@/domain/source';

/** `children` appear between the name and the defaults. */
export function SourceFields({ control, children }: { control: Control<SourceSettings>; children?: ReactNode }) {
  const { field: severity } = useController({ control, name: 'defaultSeverity' });
  const { field: category } = useController({ control, name: 'defaultCategory' });
  const { field: audience } = useController({ control, name: 'defaultAudience' });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" hint="Shown on its alerts, such as Boiler house PLC" />
      {children}
      <SeverityChoice value={severity.value} onChange={severity.onChange} />
      <CategoryChoice
        value={category.value}
        onChange={category.onChange}
        fallbackName={SOURCE_DEFAULTS.defaultCategory}
      />
      <AudienceChoice value={audience.value} onChange={audience.onChange}>
        <Text variant="caption" color="textMuted">
          These are defaults. An event can name its own severity, category and audience.
        </Text>
      </AudienceChoice>
    </>
  );
}
