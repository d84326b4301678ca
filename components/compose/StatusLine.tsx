import { Button, Column, Icon, type IconName, Row, Text } from '@/components/ui';
import type { ContentColor } from '@/lib/theme/content-color';

export interface StatusLineProps {
  icon: IconName;
  iconColor: ContentColor;
  text: string;
  detail?: string;
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

export function StatusLine({ icon, iconColor, text, detail, action }: StatusLineProps) {
  return (
    <Row aria-live="polite">
      <Icon name={icon} size={18} color={iconColor} />
      <Column isFlexible>
        <Text variant="bodySmall" color={detail === undefined ? 'textMuted' : 'text'}>
          {text}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      {action && <Button {...action} variant="secondary" />}
    </Row>
  );
}
