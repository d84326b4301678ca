import beacon from '@/assets/sounds/beacon.wav';
import chime from '@/assets/sounds/chime.wav';
import klaxon from '@/assets/sounds/klaxon.wav';
import pulse from '@/assets/sounds/pulse.wav';
import ripple from '@/assets/sounds/ripple.wav';
import siren from '@/assets/sounds/siren.wav';
import type { Sound } from '@/domain/sound';

export const SOUND_DETAILS: Record<Sound, { label: string; description: string; assetId: number }> = {
  siren: { label: 'Siren', description: 'A long, loud wail', assetId: siren },
  klaxon: { label: 'Klaxon', description: 'Harsh horn blasts', assetId: klaxon },
  pulse: { label: 'Pulse', description: 'Sharp triple beeps', assetId: pulse },
  beacon: { label: 'Beacon', description: 'Steady high and low', assetId: beacon },
  chime: { label: 'Chime', description: 'Two soft bells', assetId: chime },
  ripple: { label: 'Ripple', description: 'A light rising run', assetId: ripple },
};
