import { useState } from 'react';
import { TextInput } from 'react-native';
import { FieldError, IconButton, Row, UnsavedChangesGuard } from '@/components/ui';
import { messageTextSchema } from '@/domain/chat';
import { useOutbox } from '@/hooks/outbox/useOutbox';
import { generateId } from '@/lib/generate-id';
import { playHaptic } from '@/lib/haptics';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii, spacing, typography } from '@/lib/theme/tokens';

const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ channelId, onQueued }: { channelId: string; onQueued: () => void }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const outbox = useOutbox();
  const [draft, setDraft] = useState('');
  const { data: text, error } = messageTextSchema.safeParse(draft);
  const hasDraft = draft.trim() !== '';

  async function sendMessage() {
    if (text === undefined) return;
    // Cleared first, so that a second tap cannot send the text again.
    setDraft('');
    playHaptic('medium');
    if (await outbox.enqueue('chatMessage', { messageId: generateId(), channelId, text })) onQueued();
    else setDraft((laterDraft) => draft + laterDraft);
  }

  return (
    <>
      <FieldError message={hasDraft ? error?.issues[0]?.message : undefined} />
      <Row align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          multiline
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send message"
          variant="primary"
          isDisabled={text === undefined}
          onPress={sendMessage}
        />
      </Row>
      <UnsavedChangesGuard hasChanges={hasDraft} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.muted,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
