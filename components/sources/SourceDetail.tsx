import { useNavigation } from '@react-navigation/native';
import { AUDIENCE_OPTIONS } from '@/components/compose/choice-labels';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { CopyField, ListGroup, ListRow, Section, StackScreen } from '@/components/ui';
import { deleteSourceEndpoint, listSourcesEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import { SEVERITY_LABELS } from '@/domain/severity';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { useNow } from '@/hooks/useNow';
import { ConfirmedIconButton } from './ConfirmedIconButton';
import { HeartbeatRow } from './HeartbeatRow';
import { MaintenanceRow } from './MaintenanceRow';
import { SOURCE_KINDS } from './source-kinds';
import { SourceActivity } from './SourceActivity';
import { SourceAddress } from './SourceAddress';
import { SourceBanners } from './SourceBanners';
import { TestAlertButton } from './TestAlertButton';

function describeDefaults({ defaultSeverity, defaultCategory, defaultAudience }: SourceDetails): string {
  const audience = AUDIENCE_OPTIONS.find(({ value }) => value === defaultAudience);
  return [SEVERITY_LABELS[defaultSeverity], defaultCategory, audience?.label].join(' · ');
}

function DeleteSourceButton({ source }: { source: SourceDetails }) {
  const navigation = useNavigation();
  const deletion = useSourceCommand(deleteSourceEndpoint, {
    invalidates: [listSourcesEndpoint],
    onSuccess: () => navigation.goBack(),
  });
  return (
    <ConfirmedIconButton
      icon="trash-can-outline"
      label="Delete source"
      color="critical"
      isLoading={deletion.isPending}
      dialog={{
        title: `Delete ${source.name}?`,
        message: 'Its address stops working at once. The alerts that it raised stay.',
        confirmLabel: 'Delete',
      }}
      onConfirm={() => deletion.mutate({ params: { sourceId: source.id } })}
    />
  );
}

export function SourceDetail({ source }: { source: SourceDetails }) {
  const navigation = useNavigation();
  const now = useNow(5 * SECOND_MS);
  const params = { sourceId: source.id };

  return (
    <StackScreen
      title={source.name}
      actions={<DeleteSourceButton source={source} />}
      banner={<OfflineBanner />}
      footer={<TestAlertButton source={source} now={now} />}
    >
      <SourceBanners source={source} now={now} />
      <Section title="Connection">
        <SourceAddress source={source} />
        <ListGroup>
          <ListRow
            icon="book-open-variant"
            title="Set-up steps"
            subtitle={SOURCE_KINDS[source.kind].description}
            onPress={() => navigation.navigate('SourceSetup', params)}
          />
          {source.kind !== 'email' && (
            <ListRow
              icon="code-json"
              title="Field mapping"
              subtitle="For JSON in your own format"
              value={source.fieldMapping ? 'On' : 'Off'}
              onPress={() => navigation.navigate('SourceMapping', params)}
            />
          )}
        </ListGroup>
      </Section>
      <Section title="Settings">
        <ListGroup>
          <ListRow
            icon="tune-variant"
            title="Name and defaults"
            subtitle={describeDefaults(source)}
            onPress={() => navigation.navigate('SourceSettings', params)}
          />
          <MaintenanceRow source={source} now={now} />
          <HeartbeatRow source={source} />
        </ListGroup>
      </Section>
      {source.heartbeat && (
        <Section
          title="Heartbeat ping"
          footer="Any event counts as a sign of life. Call this URL to send one without raising an alert."
        >
          <CopyField label="Ping URL" value={source.pingUrl} />
        </Section>
      )}
      <SourceActivity source={source} now={now} />
    </StackScreen>
  );
}
