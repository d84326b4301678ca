import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { IconTile, Row, Section, Text, Touchable } from '@/components/ui';
import type { AlertTemplate } from '@/domain/alert-presets';
import { useSession } from '@/hooks/session/useSession';
import { useAppTheme } from '@/lib/theme/theme';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { radii, spacing } from '@/lib/theme/tokens';
import { describeTemplate } from './choice-labels';

/** Three tiles fit a screen of 320 points at the default text size. */
const MIN_TILE_WIDTH = 88;

interface TemplateGridProps {
  sendingTitle: string | null;
  onSend: (template: AlertTemplate) => void;
}

export function TemplateGrid({ sendingTitle, onSend }: TemplateGridProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { team, isManager } = useSession();
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('AlertPresets') };

  return (
    <Section title="Send with one touch" action={isManager ? editAction : undefined}>
      <Row align="stretch" isWrapping>
        {team.templates.map((template) => (
          <Touchable
            key={template.id}
            aria-label={`Send ${template.title}`}
            accessibilityHint={`Sends at once. ${describeTemplate(template)}`}
            disabled={sendingTitle !== null}
            onPress={() => onSend(template)}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
          >
            <Row justify="space-between">
              <IconTile icon={template.icon} tone={template.severity} size={36} />
              {template.title === sendingTitle && <ActivityIndicator color={colors.textMuted} />}
            </Row>
            <Text variant="label" numberOfLines={3}>
              {template.title}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 6,
    padding: spacing.sm + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
