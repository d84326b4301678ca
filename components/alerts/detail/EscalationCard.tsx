import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { getEscalationLevel, MAX_REPEAT_COUNT } from '@/domain/escalation-policy';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import { useMemberNames } from '@/hooks/alerts/useMemberNames';
import { useMembers } from '@/hooks/session/useMembers';
import { useOnDuty } from '@/hooks/session/useOnDuty';
import { useSession } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useNow';
import { describeNextLevel } from '@/lib/alerts/next-level';
import { formatDuration, formatTimer } from '@/lib/format/duration';

interface EscalationProps {
  alert: Alert;
  deadline: Date;
}

export function EscalationCard({ alert, deadline }: EscalationProps) {
  const roster = { members: useMembers().members, shifts: useOnDuty().shifts, plan: useSession().team.plan };
  const names = useMemberNames();
  const { escalationLevels, escalationLevel } = alert;
  const currentLevel = getEscalationLevel(escalationLevels, escalationLevel).level;
  const repeatText =
    escalationLevel > currentLevel ? ` · repeat ${escalationLevel - currentLevel} of ${MAX_REPEAT_COUNT}` : '';
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="label">{`Level ${currentLevel} of ${escalationLevels.length}${repeatText}`}</Text>
          <Text variant="caption" color="textMuted">
            {describeNextLevel(alert, deadline, roster, names)}
          </Text>
        </Column>
        <Countdown alert={alert} deadline={deadline} />
      </Row>
      <Row gap="xs" aria-hidden>
        {escalationLevels.map(({ level }) => (
          <Column key={level} isFlexible>
            {level === currentLevel ? (
              <CurrentLevelBar alert={alert} deadline={deadline} />
            ) : (
              <ProgressBar label={`Level ${level}`} tone={alert.severity} progress={level < currentLevel ? 1 : 0} />
            )}
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function Countdown({ alert, deadline }: EscalationProps) {
  const remainingMs = deadline.getTime() - useNow(SECOND_MS).getTime();
  return (
    <Text
      variant="title"
      color={alert.severity}
      isTabular
      role="timer"
      aria-label={`${formatDuration(remainingMs)} left`}
    >
      {formatTimer(remainingMs)}
    </Text>
  );
}

function CurrentLevelBar({ alert, deadline }: EscalationProps) {
  const { level, targetMinutes } = getEscalationLevel(alert.escalationLevels, alert.escalationLevel);
  const remainingMs = deadline.getTime() - useNow(SECOND_MS).getTime();
  return (
    <ProgressBar
      label={`Level ${level}`}
      tone={alert.severity}
      progress={1 - remainingMs / (targetMinutes * MINUTE_MS)}
    />
  );
}
