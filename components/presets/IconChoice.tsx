import { Icon, Row, Section, Touchable } from '@/components/ui';
import { PRESET_ICONS, type PresetIcon } from '@/domain/alert-presets';
import { createThemedStyles } from '@/lib/theme/themed-styles';
import { MIN_TOUCH_TARGET, radii } from '@/lib/theme/tokens';

const ICON_LABELS: Record<PresetIcon, string> = {
  cog: 'Gear',
  server: 'Server',
  'office-building': 'Building',
  'shield-alert': 'Shield',
  'account-alert': 'Person',
  'engine-off': 'Engine',
  'water-alert': 'Water',
  fire: 'Fire',
  flash: 'Power',
  'thermometer-alert': 'Thermometer',
  database: 'Database',
  lan: 'Network',
  'boom-gate': 'Gate',
  wrench: 'Wrench',
  'medical-bag': 'First aid',
  truck: 'Truck',
};

export function IconChoice({ value, onChange }: { value: PresetIcon; onChange: (icon: PresetIcon) => void }) {
  const styles = useStyles();
  return (
    <Section title="Icon">
      <Row role="radiogroup" aria-label="Icon" isWrapping>
        {PRESET_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={`${ICON_LABELS[icon]} icon`}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selected]}
          >
            <Icon name={icon} size={24} color={icon === value ? 'onPrimary' : 'text'} />
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  selected: { backgroundColor: colors.primary },
}));
