import type { ScreenProps } from '@/app/navigation/routes';
import { describeTemplate } from '@/components/compose/choice-labels';
import { PresetList } from '@/components/presets/PresetList';
import { Banner, EmptyState, StackScreen } from '@/components/ui';
import { MAX_CATEGORY_COUNT, MAX_TEMPLATE_COUNT } from '@/domain/alert-presets';
import { updatePresetsEndpoint } from '@/domain/api/preset-endpoints';
import { usePresets } from '@/hooks/presets/usePresets';
import { useSession } from '@/hooks/session/useSession';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { moveItemUp } from '@/lib/move-item-up';
import { useIsOffline } from '@/lib/stores/connectivity-store';

const TITLE = 'Templates and categories';

export function AlertPresetsScreen({ navigation }: ScreenProps<'AlertPresets'>) {
  const { isManager } = useSession();
  const isOffline = useIsOffline();
  const { templates, categories } = usePresets();
  const { mutate, isPending } = useApiCommand(updatePresetsEndpoint);

  if (!isManager) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          icon="lock-outline"
          title="Only managers can edit these"
          message="Ask a manager to add or change a template or category."
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={TITLE}
      banner={
        isOffline && (
          <Banner tone="major" icon="cloud-off-outline" title="Offline" message="Reconnect to make changes" />
        )
      }
    >
      <PresetList
        title="One-touch templates"
        footer="One touch on New alert sends a template at once, with the sender's location."
        rows={templates.map((template) => ({
          title: template.title,
          subtitle: describeTemplate(template),
          icon: template.icon,
          tone: template.severity,
          onPress: () => navigation.navigate('TemplateEditor', { templateId: template.id }),
        }))}
        addLabel="Add template"
        maxCount={MAX_TEMPLATE_COUNT}
        isBusy={isPending}
        onAdd={() => navigation.navigate('TemplateEditor', {})}
        onMoveUp={(index) => mutate({ body: { categories, templates: moveItemUp(templates, index) } })}
      />
      <PresetList
        title="Categories"
        footer="New alert starts with the first category selected."
        rows={categories.map(({ name, icon }) => ({
          title: name,
          icon,
          tone: 'neutral',
          onPress: () => navigation.navigate('CategoryEditor', { name }),
        }))}
        addLabel="Add category"
        maxCount={MAX_CATEGORY_COUNT}
        isBusy={isPending}
        onAdd={() => navigation.navigate('CategoryEditor', {})}
        onMoveUp={(index) => mutate({ body: { templates, categories: moveItemUp(categories, index) } })}
      />
    </StackScreen>
  );
}
