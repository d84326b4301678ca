import { ListGroup, ListRow, Pill } from '@/components/ui';
import type { Handover } from '@/domain/handover';
import { SEVERITY_LABELS } from '@/domain/severity';

interface HandoverAlertListProps {
  alerts: Handover['alerts'];
  onOpen?: (alertId: string) => void;
}

export function HandoverAlertList({ alerts, onOpen }: HandoverAlertListProps) {
  return (
    <ListGroup>
      {alerts.map(({ id, title, severity }) => (
        <ListRow
          key={id}
          title={title}
          trailing={<Pill label={SEVERITY_LABELS[severity]} tone={severity} />}
          onPress={onOpen && (() => onOpen(id))}
        />
      ))}
    </ListGroup>
  );
}
