import { z } from 'zod';
import type { Severity } from './severity';

/** Each is bundled as `assets/sounds/<name>.wav`. firestore.rules lists them too. */
export const SOUNDS = ['siren', 'klaxon', 'pulse', 'beacon', 'chime', 'ripple'] as const;
export const soundSchema = z.enum(SOUNDS);
export type Sound = z.infer<typeof soundSchema>;

export const DEFAULT_SOUND_BY_SEVERITY: Record<Severity, Sound> = { info: 'chime', major: 'pulse', critical: 'siren' };
