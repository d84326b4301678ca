import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { Banner, Button, Card, Column, IconTile, Row, Section, Text } from '@/components/ui';
import type { Alert } from '@/domain/alert';
import { MINUTE_MS } from '@/domain/primitives';
import { useAnnotations } from '@/hooks/alerts/useAnnotations';
import { useMembers } from '@/hooks/session/useMembers';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/lib/format/time';
import { LinkedText } from './LinkedText';

const AVATAR_SIZE = 32;

export function AnnotationList({ alert }: { alert: Alert }) {
  const { annotations, error, retry, hasMore, loadMore } = useAnnotations(alert.id);
  const { membersById, getMemberName } = useMembers();
  const nowMs = useNow(MINUTE_MS).getTime();

  if (error?.kind === 'refused') {
    return (
      <Banner
        tone="critical"
        icon="alert-circle"
        title="Couldn't load the notes"
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (annotations.length === 0) return null;
  return (
    <Section title="Notes">
      {annotations.map(({ id, userId, text, createdAt, isQueued }) => {
        const author = userId === null ? undefined : membersById.get(userId);
        return (
          <Card key={id}>
            <Row gap="md" align="flex-start">
              {author ? (
                <MemberAvatar member={author} size={AVATAR_SIZE} />
              ) : (
                <IconTile icon="access-point" tone="neutral" size={AVATAR_SIZE} />
              )}
              <Column isFlexible>
                <Row justify="space-between">
                  <Text variant="label">{userId === null ? alert.sourceName : getMemberName(userId)}</Text>
                  <Text variant="caption" color={isQueued ? 'major' : 'textMuted'}>
                    {isQueued ? 'Not sent yet' : formatDateTime(createdAt.getTime(), nowMs)}
                  </Text>
                </Row>
                <LinkedText text={text} variant="bodySmall" />
              </Column>
            </Row>
          </Card>
        );
      })}
      {hasMore && <Button label="Show earlier notes" variant="text" onPress={loadMore} />}
    </Section>
  );
}
