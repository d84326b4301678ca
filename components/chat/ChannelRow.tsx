import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SEVERITY_ICONS } from '@/components/alerts/severity-options';
import { Column, IconTile, Pill, Row, Text, Touchable } from '@/components/ui';
import type { ChatChannel } from '@/domain/chat';
import { MINUTE_MS } from '@/domain/primitives';
import { useReadMarks } from '@/hooks/chat/useReadMarks';
import { useOutboxActions } from '@/hooks/outbox/useOutbox';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useNow';
import { formatDay, formatTime } from '@/lib/format/time';
import { getFirstName } from '@/lib/format/words';
import { spacing } from '@/lib/theme/tokens';

const MAX_UNREAD_COUNT = 99;

function formatMessageTime(time: Date, now: Date): string {
  return isSameDay(time, now) ? formatTime(time.getTime()) : formatDay(time.getTime(), now.getTime());
}

interface ChannelRowProps {
  channelId: string;
  /** Absent while the channel has no message. */
  channel: ChatChannel | null | undefined;
}

export const ChannelRow = memo(function ChannelRow({ channelId, channel }: ChannelRowProps) {
  const navigation = useNavigation();
  const { member, team } = useSession();
  const { getMemberName } = useMembers();
  const now = useNow(MINUTE_MS);
  const unreadCount = useReadMarks().getUnreadCount(channel);
  const hasFailedMessage = useOutboxActions().some(
    (action) => action.type === 'chatMessage' && action.payload.channelId === channelId && action.status === 'rejected',
  );

  const { alert, lastMessage } = channel ?? {};
  const title = alert?.title ?? team.name;
  const author =
    lastMessage && (lastMessage.userId === member.id ? 'You' : getFirstName(getMemberName(lastMessage.userId)));
  const preview = lastMessage ? `${author}: ${lastMessage.preview}` : 'Write to everyone in the team';
  const isUnread = unreadCount > 0;
  const unreadLabel = unreadCount > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : String(unreadCount);

  return (
    <Touchable
      aria-label={[title, isUnread && `${unreadLabel} unread`, hasFailedMessage && 'message not sent']
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={preview}
      style={styles.row}
      onPress={() => navigation.navigate('ChatChannel', { channelId })}
    >
      <IconTile icon={alert ? SEVERITY_ICONS[alert.severity] : 'account-group'} tone={alert?.severity ?? 'success'} />
      <Column isFlexible>
        <Row justify="space-between">
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          {channel && (
            <Text
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'link' : 'textMuted'}
              style={styles.fixed}
            >
              {formatMessageTime(channel.lastMessageAt, now)}
            </Text>
          )}
        </Row>
        <Row justify="space-between">
          <Text variant="bodySmall" color={isUnread ? 'text' : 'textMuted'} numberOfLines={2}>
            {preview}
          </Text>
          <Row gap="xs" style={styles.fixed}>
            {hasFailedMessage && <Pill label="Not sent" tone="critical" />}
            {isUnread && <Pill label={unreadLabel} tone="info" isFilled />}
          </Row>
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fixed: { flexShrink: 0 },
});
