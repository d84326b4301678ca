import { ListGroup, ListRow, Pill } from '@/components/ui';
import type { Handover } from '@/domain/handover';
import { capitalize } from '@/lib/format/words';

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
          trailing={<Pill label={capitalize(severity)} tone={severity} />}
          onPress={onOpen && (() => onOpen(id))}
        />
      ))}
    </ListGroup>
  );
}
