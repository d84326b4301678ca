import { defineScreen, type Feature } from '@/app/navigation/stack';
import { DevicesScreen } from '@/app/screens/settings/DevicesScreen';
import { EscalationPolicyScreen } from '@/app/screens/settings/EscalationPolicyScreen';
import { ReadinessScreen } from '@/app/screens/settings/ReadinessScreen';
import { SoundsScreen } from '@/app/screens/settings/SoundsScreen';
import { NotificationCleanup } from '@/components/readiness/NotificationCleanup';
import { PushEffects } from '@/components/readiness/PushEffects';

export type PhoneParamList = {
  Sounds: undefined;
  Devices: undefined;
  Readiness: undefined;
  EscalationPolicy: undefined;
};

export const phoneFeature: Feature = {
  screens: [
    defineScreen('Sounds', SoundsScreen),
    defineScreen('Devices', DevicesScreen),
    defineScreen('Readiness', ReadinessScreen),
    defineScreen('EscalationPolicy', EscalationPolicyScreen),
  ],
  effects: [PushEffects, NotificationCleanup],
};
