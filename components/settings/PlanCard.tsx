import { Card, Column, Icon, Pill, Row, Text } from '@/components/ui';
import { CHANNELS } from '@/domain/channel';
import { isChannelInPlan, type Plan } from '@/domain/plan';
import { PLAN_NAMES } from '@/lib/format/plan-names';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { spacing } from '@/lib/theme/tokens';
import { CHANNEL_ROWS } from './channel-rows';

/** Lists what `isChannelInPlan` enforces, and nothing else. */
export function PlanCard({ plan, isCurrent }: { plan: Plan; isCurrent: boolean }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, isCurrent && styles.currentCard]}>
      <Row justify="space-between" isWrapping>
        <Text variant="title" role="heading">
          {PLAN_NAMES[plan]}
        </Text>
        {isCurrent && <Pill label="Your plan" tone="success" icon="check" />}
      </Row>
      {CHANNELS.map((channel) => {
        const { title, icon } = CHANNEL_ROWS[channel];
        const isIncluded = isChannelInPlan(plan, channel);
        const status = isIncluded ? 'Included' : 'Not included';
        return (
          <Row key={channel} gap="md" accessible aria-label={`${title} on ${PLAN_NAMES[plan]}: ${status}`}>
            <Icon name={icon} size={20} color="textMuted" />
            <Column isFlexible>
              <Text color={isIncluded ? 'text' : 'textMuted'}>{title}</Text>
            </Column>
            <Icon name={isIncluded ? 'check-circle' : 'minus'} size={20} color={isIncluded ? 'success' : 'textMuted'} />
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  currentCard: { borderColor: tones.success.accent },
}));
