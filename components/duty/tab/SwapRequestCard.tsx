import { useState } from 'react';
import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { Button, Card, Column, ConfirmDialog, IconButton, Row, Text } from '@/components/ui';
import { acceptSwapEndpoint, cancelSwapEndpoint } from '@/domain/api/swap-endpoints';
import type { SwapRequest } from '@/domain/swap-request';
import type { Zone } from '@/domain/zone';
import { formatZonePeriod } from '@/domain/zone-format';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { getFirstName } from '@/lib/format/words';
import { showToast } from '@/lib/stores/toast-store';

export function SwapRequestCard({ request, zone }: { request: SwapRequest; zone: Zone }) {
  const { member, isManager } = useSession();
  const name = getFirstName(useMembers().getMemberName(request.userId));
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const period = formatZonePeriod(zone, request);
  const isOwn = request.userId === member.id;
  const params = { requestId: request.id };
  const accept = useApiCommand(acceptSwapEndpoint, {
    onSuccess: () => showToast(`You cover ${name}, ${period}`, { tone: 'success' }),
  });
  const withdraw = useApiCommand(cancelSwapEndpoint, { onSuccess: () => showToast('Request withdrawn') });

  function confirmWithdrawal() {
    setIsConfirmingWithdrawal(false);
    withdraw.mutate({ params });
  }

  return (
    <Card>
      <Row gap="md">
        <ScheduleAvatar userId={request.userId} />
        <Column isFlexible>
          <Text variant="bodyStrong">{isOwn ? 'You asked for cover' : `${name} needs cover`}</Text>
          <Text variant="bodySmall" color="textMuted">
            {request.tier === 'backup' ? `${period} · Backup` : period}
          </Text>
        </Column>
        {(isOwn || isManager) && (
          <IconButton
            icon="close"
            label="Withdraw request"
            color="textMuted"
            isLoading={withdraw.isPending}
            onPress={() => setIsConfirmingWithdrawal(true)}
          />
        )}
      </Row>
      {request.note !== '' && <Text variant="bodySmall">{request.note}</Text>}
      {!isOwn && (
        <Button
          label={`Cover ${name}`}
          icon="check-bold"
          isLoading={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingWithdrawal}
        title="Withdraw this request?"
        message={`${isOwn ? 'You keep' : `${name} keeps`} the shift, ${period}.`}
        confirmLabel="Withdraw"
        onConfirm={confirmWithdrawal}
        onDismiss={() => setIsConfirmingWithdrawal(false)}
      />
    </Card>
  );
}
