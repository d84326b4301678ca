import { defineScreen, type Feature } from '@/app/navigation/stack';
import { PasskeysScreen } from '@/app/screens/settings/PasskeysScreen';
import { PhoneNumberScreen } from '@/app/screens/settings/PhoneNumberScreen';
import { PlanScreen } from '@/app/screens/settings/PlanScreen';
import { ProfileScreen } from '@/app/screens/settings/ProfileScreen';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';
import { PendingPhotoEffect } from '@/components/settings/PendingPhotoEffect';

export type AccountsParamList = {
  Settings: undefined;
  Profile: undefined;
  PhoneNumber: undefined;
  Passkeys: undefined;
  Plan: undefined;
};

export const accountsFeature: Feature = {
  screens: [
    defineScreen('Settings', SettingsScreen),
    defineScreen('Profile', ProfileScreen),
    defineScreen('PhoneNumber', PhoneNumberScreen),
    defineScreen('Passkeys', PasskeysScreen),
    defineScreen('Plan', PlanScreen),
  ],
  effects: [PendingPhotoEffect],
};
