import { useNavigation } from '@react-navigation/native';
import { NotificationBanner } from '@/components/readiness/NotificationBanner';
import { TabScreen as TabLayout, type TabScreenProps, Touchable } from '@/components/ui';
import { useSession } from '@/hooks/session/useSession';
import { radii } from '@/lib/theme/tokens';
import { MemberAvatar } from './MemberAvatar';
import { OfflineBanner } from './OfflineBanner';

/** The tab layout with what every tab shows: the avatar that opens Settings, and the status banners. */
export function TabScreen({ actions, banner, ...props }: TabScreenProps) {
  const navigation = useNavigation();
  const { member } = useSession();

  return (
    <TabLayout
      {...props}
      actions={
        <>
          {actions}
          <Touchable
            role="button"
            aria-label="Profile and settings"
            style={{ borderRadius: radii.full }}
            onPress={() => navigation.navigate('Settings')}
          >
            <MemberAvatar member={member} />
          </Touchable>
        </>
      }
      banner={
        <>
          <NotificationBanner />
          <OfflineBanner />
          {banner}
        </>
      }
    />
  );
}
