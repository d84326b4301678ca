import type { Feature } from '@/app/navigation/stack';

export type AccountsParamList = {
  Settings: undefined;
  Profile: undefined;
  Passkeys: undefined;
  Plan: undefined;
};

export const accountsFeature: Feature = {
  screens: [],
};
