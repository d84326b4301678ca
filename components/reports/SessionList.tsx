import { useNavigation } from '@react-navigation/native';
import { Button, Column, ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { DutySession } from '@/domain/duty-session';
import type { Zone } from '@/domain/zone';
import { formatZoneName } from '@/domain/zone-format';
import { useSession } from '@/hooks/session/useSession';
import { usePageLimit } from '@/hooks/usePageLimit';
import { formatMinutes } from '@/lib/format/duration';
import { formatSessionTimes } from '@/lib/reports/report-text';
import { CorrectionNote } from './CorrectionNote';

const PAGE_SIZE = 10;

export function SessionList({ sessions, zone }: { sessions: readonly DutySession[]; zone: Zone }) {
  const navigation = useNavigation();
  const { isManager } = useSession();
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE);
  const hint = isManager ? 'Tap a session to correct it.' : 'If a session is wrong, a manager can correct it.';

  return (
    <Section title="Sessions" footer={`${formatZoneName(zone.timeZone)}. ${hint}`}>
      <ListGroup>
        {sessions.slice(0, limit).map(({ id, start, end, minutes, correction }) => (
          <ListRow
            key={id}
            title={formatSessionTimes(zone, start, end)}
            subtitle={
              <Column>
                <Text variant="bodySmall" color={minutes === null ? 'success' : 'textMuted'}>
                  {minutes === null ? 'Running' : formatMinutes(minutes)}
                </Text>
                {correction && <CorrectionNote correction={correction} zone={zone} />}
              </Column>
            }
            onPress={isManager ? () => navigation.navigate('SessionCorrection', { sessionId: id }) : undefined}
          />
        ))}
      </ListGroup>
      {sessions.length > limit && <Button label="Show earlier sessions" variant="secondary" onPress={raiseLimit} />}
    </Section>
  );
}
