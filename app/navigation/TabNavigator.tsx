import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertsScreen } from '@/app/screens/tabs/AlertsScreen';
import { ChatScreen } from '@/app/screens/tabs/ChatScreen';
import { DutyScreen } from '@/app/screens/tabs/DutyScreen';
import { TeamScreen } from '@/app/screens/tabs/TeamScreen';
import { Icon, type IconName, Text } from '@/components/ui';
import { useOpenAlertCount } from '@/hooks/alerts/useOpenAlertCount';
import { useChatBadgeCount } from '@/hooks/chat/useChatBadgeCount';
import { playHaptic } from '@/lib/haptics';
import { useAppTheme } from '@/lib/theme/theme';
import type { TabParamList } from './routes';
import { renderScreenLayout } from './screen-layout';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;
const MAX_LABEL_SCALE = 1.3;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Alerts: { active: 'bell', inactive: 'bell-outline' },
  Duty: { active: 'calendar-clock', inactive: 'calendar-clock-outline' },
  Chat: { active: 'chat', inactive: 'chat-outline' },
  Team: { active: 'account-group', inactive: 'account-group-outline' },
};

function getTabOptions(name: keyof TabParamList, badgeCount = 0, badgeMeaning = ''): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    tabBarBadge: badge || undefined,
    tabBarAccessibilityLabel: badge ? `${name} tab, ${badge} ${badgeMeaning}` : `${name} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon name={TAB_ICONS[name][focused ? 'active' : 'inactive']} size={26} color={focused ? 'text' : 'textMuted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'captionStrong' : 'caption'}
        color={focused ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {name}
      </Text>
    ),
  };
}

export function TabNavigator() {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const openAlertCount = useOpenAlertCount();
  const unreadCount = useChatBadgeCount();

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenListeners={({ navigation, route }) => ({
        tabPress: () => playHaptic('selection'),
        // A touch of 500 ms, which is common with gloves, is reported only as a long press.
        tabLongPress: () => navigation.navigate(route.name),
      })}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarBadgeStyle: { color: colors.onFill, fontSize: 11, fontWeight: '700', end: -7 },
      }}
    >
      <Tab.Screen name="Alerts" component={AlertsScreen} options={getTabOptions('Alerts', openAlertCount, 'open')} />
      <Tab.Screen name="Duty" component={DutyScreen} options={getTabOptions('Duty')} />
      <Tab.Screen name="Chat" component={ChatScreen} options={getTabOptions('Chat', unreadCount, 'unread')} />
      <Tab.Screen name="Team" component={TeamScreen} options={getTabOptions('Team')} />
    </Tab.Navigator>
  );
}
