import { defineScreen, type Feature } from '@/app/navigation/stack';
import { ChatChannelScreen } from '@/app/screens/chat/ChatChannelScreen';
import { AddMemberScreen } from '@/app/screens/team/AddMemberScreen';
import { MemberScreen } from '@/app/screens/team/MemberScreen';
import { TeamSettingsScreen } from '@/app/screens/team/TeamSettingsScreen';

export type TeamParamList = {
  /** `channelId` is the team's id or an alert's. */
  ChatChannel: { channelId: string };
  Member: { userId: string };
  AddMember: undefined;
  TeamSettings: undefined;
};

export const teamFeature: Feature = {
  screens: [
    defineScreen('ChatChannel', ChatChannelScreen),
    defineScreen('Member', MemberScreen),
    defineScreen('AddMember', AddMemberScreen, { presentation: 'modal' }),
    defineScreen('TeamSettings', TeamSettingsScreen),
  ],
};
