import type { Feature } from '@/app/navigation/stack';

export type ComposeParamList = {
  NewAlert: undefined;
  AlertPresets: undefined;
};

export const composeFeature: Feature = {
  screens: [],
};
