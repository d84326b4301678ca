import { Card, Column, EmptyState, Row, Section, StatTile } from '@/components/ui';
import { getResponseReportEndpoint } from '@/domain/api/report-endpoints';
import type { DateRange } from '@/domain/date-range';
import type { ResponseReport } from '@/domain/response-report';
import { formatCount } from '@/domain/text';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { formatMedian, formatShare } from '@/lib/reports/report-text';
import { REPORT_TIMEOUT_MS } from '@/lib/reports/report-timeout';
import { NightAlertsSection, NoisiestSourcesSection } from './AlertRankings';
import { RangeChart } from './RangeChart';
import { ReportLoader } from './ReportLoader';

export function ResponseFigures({ range, today }: { range: DateRange; today: string }) {
  const query = useApiQuery(getResponseReportEndpoint, { query: range, timeoutMs: REPORT_TIMEOUT_MS });
  return (
    <ReportLoader query={query}>
      {(report) =>
        report.alertCount === 0 ? (
          <EmptyState
            icon="chart-bar"
            title="No alerts in this period"
            message="Choose a longer period to see how fast your team responds."
          />
        ) : (
          <>
            <ResponseTiles report={report} />
            <Section title="Alerts" footer="Tests of a member's own phone are not counted.">
              <Card>
                <RangeChart
                  days={report.days.map(({ date, alertCount }) => ({ date, value: alertCount }))}
                  today={today}
                  formatValue={(alertCount) => formatCount(alertCount, 'alert')}
                />
              </Card>
            </Section>
            <NightAlertsSection report={report} />
            <NoisiestSourcesSection report={report} />
          </>
        )
      }
    </ReportLoader>
  );
}

function ResponseTiles({ report }: { report: ResponseReport }) {
  return (
    <Column gap="sm">
      <Row align="stretch" isWrapping>
        <StatTile value={String(report.alertCount)} label="Alerts" />
        <StatTile value={formatShare(report.escalatedShare ?? 0)} label="Escalated" tone="major" />
      </Row>
      <Row align="stretch" isWrapping>
        <StatTile value={formatMedian(report.medianAcknowledgeMs)} label="Median to acknowledge" tone="success" />
        <StatTile value={formatMedian(report.medianCloseMs)} label="Median to close" tone="info" />
      </Row>
    </Column>
  );
}
