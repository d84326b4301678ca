import { Platform } from 'react-native';
import { type IconName, ListGroup, ListRow, Section } from '@/components/ui';
import type { SystemSetting } from '@/lib/services/push-service';

interface ManualCheck {
  setting: SystemSetting;
  icon: IconName;
  title: string;
  subtitle: string;
}

const IOS_CHECKS: ManualCheck[] = [
  {
    setting: 'notifications',
    icon: 'moon-waning-crescent',
    title: 'Time Sensitive notifications',
    subtitle: 'Keep them on, so that major alerts pass a Focus.',
  },
];

const ANDROID_CHECKS: ManualCheck[] = [
  { setting: 'volume', icon: 'volume-high', title: 'Alarm volume', subtitle: 'Critical alerts play at this volume.' },
  {
    setting: 'battery',
    icon: 'battery-heart-variant',
    title: 'Battery optimisation',
    subtitle: 'Turn it off for Rousewell, or alerts can come late.',
  },
];

/** The settings that expo-notifications cannot read. */
export function ManualChecks({ onOpenSettings }: { onOpenSettings: (setting: SystemSetting) => void }) {
  return (
    <Section title="Check these yourself">
      <ListGroup>
        {(Platform.OS === 'ios' ? IOS_CHECKS : ANDROID_CHECKS).map(({ setting, ...content }) => (
          <ListRow key={setting} {...content} onPress={() => onOpenSettings(setting)} />
        ))}
      </ListGroup>
    </Section>
  );
}
