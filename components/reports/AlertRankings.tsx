import { ScheduleAvatar } from '@/components/duty/ScheduleAvatar';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { NIGHT_HOURS, type ResponseReport } from '@/domain/response-report';
import { formatCount } from '@/domain/text';
import { formatZoneName } from '@/domain/zone-format';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { formatShare } from '@/lib/reports/report-text';
import { FigureRow } from './FigureRow';

export function NightAlertsSection({ report: { nightAlerts } }: { report: ResponseReport }) {
  const { getMemberName } = useMembers();
  const zoneName = formatZoneName(useSession().team.timeZone);
  const maxCount = Math.max(...nightAlerts.map(({ alertCount }) => alertCount));
  return (
    <Section
      title="Night-time alerts"
      footer={`Who was notified of alerts raised between ${NIGHT_HOURS.start} and ${NIGHT_HOURS.end} ${zoneName}.`}
    >
      <ListGroup>
        {nightAlerts.length === 0 && <ListRow icon="weather-night" title="Nobody was alerted at night" />}
        {nightAlerts.map(({ userId, alertCount }) => (
          <FigureRow
            key={userId}
            leading={<ScheduleAvatar userId={userId} />}
            title={getMemberName(userId)}
            value={formatCount(alertCount, 'alert')}
            share={alertCount / maxCount}
            tone="info"
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function NoisiestSourcesSection({ report }: { report: ResponseReport }) {
  const { noisiestSources, sourceCount } = report;
  const isPartial = noisiestSources.length < sourceCount;
  return (
    <Section
      title="Noisiest sources"
      footer={isPartial ? `The top ${noisiestSources.length} of ${sourceCount} sources.` : undefined}
    >
      <ListGroup>
        {noisiestSources.map(({ id, name, alertCount }) => (
          <FigureRow
            key={id}
            title={name}
            value={formatCount(alertCount, 'alert')}
            detail={`${formatShare(alertCount / report.alertCount)} of all alerts`}
            share={alertCount / report.alertCount}
            tone="major"
          />
        ))}
      </ListGroup>
    </Section>
  );
}
