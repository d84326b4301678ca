import { memo } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/components/alerts/detail/LinkedText';
import { MemberAvatar } from '@/components/shell/MemberAvatar';
import { Column, Icon, Row, Text } from '@/components/ui';
import { useMembers } from '@/hooks/session/useMembers';
import { useSession } from '@/hooks/session/useSession';
import type { ConversationMessage } from '@/lib/chat/conversation';
import { formatTime } from '@/lib/format/time';
import { useIsOffline } from '@/lib/stores/connectivity-store';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { FailedMessageActions } from './FailedMessageActions';

const AVATAR_SIZE = 32;

function MessageState({ message: { state, sentAt }, isOwn }: { message: ConversationMessage; isOwn: boolean }) {
  const isOffline = useIsOffline();
  const time = formatTime(sentAt.getTime());
  const { text, icon, color } = (
    {
      sent: { text: time, icon: 'check', color: 'textMuted' },
      pending: { text: isOffline ? 'Waiting for connection' : 'Sending…', icon: 'clock-outline', color: 'textMuted' },
      failed: { text: 'Not sent', icon: 'alert-circle', color: 'critical' },
    } as const
  )[state];
  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="caption" color={color} aria-label={isOwn && state === 'sent' ? `Sent ${time}` : undefined}>
        {text}
      </Text>
      {isOwn && <Icon name={icon} size={14} color={color} />}
    </Row>
  );
}

/** Takes the message's fields as props, since `buildConversation` returns new objects after every change. */
export const MessageBubble = memo(function MessageBubble(message: ConversationMessage) {
  const styles = useStyles();
  const { membersById, getMemberName } = useMembers();
  const { userId, state, actionId, isFirstOfGroup } = message;
  const isOwn = userId === useSession().member.id;
  const author = membersById.get(userId);

  return (
    <Column
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={isFirstOfGroup ? styles.firstOfGroup : styles.continuation}
    >
      <Row align="flex-start" style={styles.message}>
        {!isOwn && (
          <View style={styles.avatar}>
            {isFirstOfGroup && author && <MemberAvatar member={author} size={AVATAR_SIZE} />}
          </View>
        )}
        <View
          style={[
            styles.bubble,
            isOwn && styles.own,
            state === 'failed' && styles.failed,
            isFirstOfGroup && (isOwn ? styles.ownTail : styles.otherTail),
          ]}
        >
          {!isOwn && isFirstOfGroup && (
            <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
              {getMemberName(userId)}
            </Text>
          )}
          <LinkedText text={message.text} />
          <MessageState message={message} isOwn={isOwn} />
        </View>
      </Row>
      {state === 'failed' && actionId !== null && <FailedMessageActions actionId={actionId} />}
    </Column>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  firstOfGroup: { paddingTop: spacing.md },
  continuation: { paddingTop: spacing.xs },
  message: { maxWidth: '88%' },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderColor: tones.info.border, backgroundColor: tones.info.pill },
  failed: { borderColor: tones.critical.border, backgroundColor: tones.critical.tint },
  ownTail: { borderTopRightRadius: spacing.xs },
  otherTail: { borderTopLeftRadius: spacing.xs },
}));
