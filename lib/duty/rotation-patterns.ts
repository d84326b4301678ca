import type { RotationFields } from '@/domain/rotation';

interface RotationPattern {
  label: string;
  fields: Pick<RotationFields, 'handoffTime' | 'weekdays' | 'dailyHours'>;
}

export const DEFAULT_PATTERN: RotationPattern = {
  label: 'Always',
  fields: { handoffTime: '08:00', weekdays: null, dailyHours: null },
};

/** Starting points for the rotation form. */
export const ROTATION_PATTERNS: RotationPattern[] = [
  DEFAULT_PATTERN,
  { label: 'Nights', fields: { handoffTime: '22:00', weekdays: null, dailyHours: [{ start: '22:00', end: '06:00' }] } },
  { label: 'Weekends', fields: { handoffTime: '08:00', weekdays: [6, 7], dailyHours: null } },
  {
    label: 'Three shifts',
    fields: {
      handoffTime: '06:00',
      weekdays: null,
      dailyHours: [
        { start: '06:00', end: '14:00' },
        { start: '14:00', end: '22:00' },
        { start: '22:00', end: '06:00' },
      ],
    },
  },
];
