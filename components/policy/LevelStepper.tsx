import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { type EscalationLevel, MAX_LEVEL_COUNT } from '@/domain/escalation-policy';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/lib/theme/tokens';

interface LevelStepperProps {
  levels: EscalationLevel[];
  selectedLevelNumber: number;
  onSelect: (levelNumber: number) => void;
  onAdd: () => void;
}

export function LevelStepper({ levels, selectedLevelNumber, onSelect, onAdd }: LevelStepperProps) {
  const styles = useStyles();
  const canAdd = levels.length < MAX_LEVEL_COUNT;
  return (
    <Row align="flex-start" style={styles.stepper}>
      {levels.map(({ level, targetMinutes }) => {
        const isSelected = level === selectedLevelNumber;
        return (
          <Fragment key={level}>
            {level > 1 && <View style={[styles.connector, level <= selectedLevelNumber && styles.passedConnector]} />}
            <Touchable
              role="tab"
              aria-label={`Level ${level}`}
              aria-selected={isSelected}
              onPress={() => onSelect(level)}
              style={styles.step}
            >
              <View
                style={[styles.marker, level < selectedLevelNumber && styles.passed, isSelected && styles.selected]}
              >
                <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
                  {level}
                </Text>
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {targetMinutes} min
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
      {canAdd && (
        <>
          <View style={styles.connector} />
          <Touchable aria-label="Add level" onPress={onAdd} style={styles.step}>
            <View style={[styles.marker, styles.addMarker]}>
              <Icon name="plus" color="link" />
            </View>
            <Text variant="captionStrong" color="link" align="center">
              Add
            </Text>
          </Touchable>
        </>
      )}
    </Row>
  );
}

const CONNECTOR_HEIGHT = 2;

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { gap: 0 },
  step: { width: 48, alignItems: 'center', gap: spacing.xs, borderRadius: radii.chip },
  marker: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  passed: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  addMarker: { borderStyle: 'dashed', borderColor: colors.link, backgroundColor: colors.transparent },
  connector: {
    flex: 1,
    height: CONNECTOR_HEIGHT,
    marginTop: (MIN_TOUCH_TARGET - CONNECTOR_HEIGHT) / 2,
    backgroundColor: colors.border,
  },
  passedConnector: { backgroundColor: colors.primary },
}));
