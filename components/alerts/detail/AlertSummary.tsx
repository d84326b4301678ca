import { useState } from 'react';
import { Button, Column, Pill, Row, Text } from '@/components/ui';
import { MINUTE_MS } from '@/domain/primitives';
import { SEVERITY_LABELS } from '@/domain/severity';
import { useNow } from '@/hooks/useNow';
import type { AlertView } from '@/lib/alerts/alert-view';
import { formatDateTime } from '@/lib/format/time';
import { StatusPill } from '../StatusPill';
import { LinkedText } from './LinkedText';

export function AlertSummary({ view }: { view: AlertView }) {
  const { title, text, severity, sourceName, createdAt, occurrenceCount, lastOccurredAt } = view.alert;
  const nowMs = useNow(MINUTE_MS).getTime();
  return (
    <Column gap="sm">
      <Row isWrapping>
        <Pill label={SEVERITY_LABELS[severity]} tone={severity} isFilled />
        <StatusPill view={view} />
        <Text
          variant="caption"
          color="textMuted"
        >{`${sourceName} · ${formatDateTime(createdAt.getTime(), nowMs)}`}</Text>
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading" selectable>
          {title}
        </Text>
        {text !== '' && <AlertText text={text} />}
        {occurrenceCount > 1 && (
          <Text variant="captionStrong" color="textMuted">
            {`Reported ${occurrenceCount} times · latest ${formatDateTime(lastOccurredAt.getTime(), nowMs)}`}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

/** A long text starts collapsed, so that the countdown stays on the first screen. */
function AlertText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <>
      <LinkedText
        text={text}
        color="textMuted"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all text'}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
