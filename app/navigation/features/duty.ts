import { defineScreen, type Feature } from '@/app/navigation/stack';
import { CoverRequestScreen } from '@/app/screens/duty/CoverRequestScreen';
import { NewRotationScreen } from '@/app/screens/duty/NewRotationScreen';
import { NewShiftScreen } from '@/app/screens/duty/NewShiftScreen';
import { RotationEditorScreen } from '@/app/screens/duty/RotationEditorScreen';
import { RotationsScreen } from '@/app/screens/duty/RotationsScreen';
import { ShiftEditorScreen } from '@/app/screens/duty/ShiftEditorScreen';
import { ShiftOverrideScreen } from '@/app/screens/duty/ShiftOverrideScreen';
import type { IsoPeriod } from '@/lib/duty/iso-period';

export type DutyParamList = {
  NewShift: IsoPeriod;
  ShiftEditor: { shiftId: string };
  ShiftOverride: { shiftId: string };
  CoverRequest: { shiftId: string };
  Rotations: undefined;
  NewRotation: undefined;
  RotationEditor: { rotationId: string };
};

export const dutyFeature: Feature = {
  screens: [
    defineScreen('NewShift', NewShiftScreen, { presentation: 'modal' }),
    defineScreen('ShiftEditor', ShiftEditorScreen, { presentation: 'modal' }),
    defineScreen('ShiftOverride', ShiftOverrideScreen, { presentation: 'modal' }),
    defineScreen('CoverRequest', CoverRequestScreen, { presentation: 'modal' }),
    defineScreen('Rotations', RotationsScreen),
    defineScreen('NewRotation', NewRotationScreen, { presentation: 'modal' }),
    defineScreen('RotationEditor', RotationEditorScreen, { presentation: 'modal' }),
  ],
};
