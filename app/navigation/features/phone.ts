import type { Feature } from '@/app/navigation/stack';
import { PushEffects } from '@/components/readiness/PushEffects';

export type PhoneParamList = {
  Sounds: undefined;
  Devices: undefined;
  Readiness: undefined;
  EscalationPolicy: undefined;
};

export const phoneFeature: Feature = {
  screens: [],
  effects: [PushEffects],
};
