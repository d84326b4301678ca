import type { Feature } from '@/app/navigation/stack';

export type TeamParamList = {
  ChatChannel: { channelId: string };
  Member: { userId: string };
  AddMember: undefined;
  TeamSettings: undefined;
};

export const teamFeature: Feature = {
  screens: [],
};
