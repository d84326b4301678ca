import { Column, Text } from '@/components/ui';
import type { DutySession } from '@/domain/duty-session';
import type { Zone } from '@/domain/zone';
import { useMembers } from '@/hooks/session/useMembers';
import { formatSessionTimes } from '@/lib/reports/report-text';

interface CorrectionNoteProps {
  correction: NonNullable<DutySession['correction']>;
  zone: Zone;
}

export function CorrectionNote({ correction, zone }: CorrectionNoteProps) {
  const { getMemberName } = useMembers();
  return (
    <Column>
      <Text variant="caption" color="info">
        Corrected by {getMemberName(correction.correctedBy)}: {correction.reason}
      </Text>
      <Text variant="caption" color="textMuted">
        First recorded: {formatSessionTimes(zone, correction.originalStart, correction.originalEnd)}
      </Text>
    </Column>
  );
}
