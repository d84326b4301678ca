import type { ScreenProps } from '@/app/navigation/routes';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SETTINGS_GROUPS } from '@/components/settings/settings-links';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { ListGroup, ListRow, Section, StackScreen } from '@/components/ui';
import { useSession } from '@/hooks/session/useSession';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { isManager } = useSession();

  return (
    <StackScreen title="Settings" banner={<OfflineBanner />}>
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      {SETTINGS_GROUPS.map(({ title, links }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {links
              .filter(({ isManagerOnly }) => isManager || !isManagerOnly)
              .map(({ route, isManagerOnly, ...row }) => (
                <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
              ))}
          </ListGroup>
        </Section>
      ))}
      <AppearanceSection />
      <AccountSection />
    </StackScreen>
  );
}
