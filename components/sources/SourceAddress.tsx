import { Column, CopyField, Row } from '@/components/ui';
import { regenerateSourceTokenEndpoint, type SourceDetails } from '@/domain/api/source-endpoints';
import { useSourceCommand } from '@/hooks/sources/useSourceCommand';
import { getAddressLabel } from '@/lib/sources/source-text';
import { showToast } from '@/lib/stores/toast-store';
import { ConfirmedIconButton } from './ConfirmedIconButton';

export function SourceAddress({ source, isCompact }: { source: SourceDetails; isCompact?: boolean }) {
  const regeneration = useSourceCommand(regenerateSourceTokenEndpoint, {
    onSuccess: () => showToast('Regenerated. Give your tools the new address.', { tone: 'success' }),
  });
  return (
    <Row gap="xs">
      <Column isFlexible>
        <CopyField label={getAddressLabel(source)} value={source.address} isCompact={isCompact} />
      </Column>
      <ConfirmedIconButton
        icon="autorenew"
        label={`Regenerate the address of ${source.name}`}
        color="textMuted"
        isLoading={regeneration.isPending}
        dialog={{
          title: 'Regenerate this address?',
          message: `The current one stops working at once. No alerts arrive from ${source.name} until your tools have the new one.`,
          confirmLabel: 'Regenerate',
        }}
        onConfirm={() => regeneration.mutate({ params: { sourceId: source.id } })}
      />
    </Row>
  );
}
