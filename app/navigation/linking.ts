import type { LinkingOptions } from '@react-navigation/native';
import { links } from '@/domain/push-notification';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['rousewell://'],
  config: {
    // Puts the tabs below a linked screen, so that Back has somewhere to go after a cold start.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Alerts: links.alerts, Duty: links.duty, Team: links.team } },
      AlertDetail: links.alert(':alertId'),
      ChatChannel: links.chatChannel(':channelId'),
    },
  },
};
