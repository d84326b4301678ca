import { HOUR_MS } from '@/domain/primitives';
import type { Severity } from '@/domain/severity';
import type { AlertScript } from './alert-steps';
import type { DemoMemberKey, DemoSourceKey } from './demo-team';

const LEVEL_1_TARGET_SECONDS = 120;

type PastAlert = [
  ageHours: number,
  source: DemoSourceKey,
  severity: Severity,
  category: string,
  title: string,
  text: string,
  responder: DemoMemberKey,
  responseSeconds: number,
];

const PAST_ALERTS: PastAlert[] = [
  [27, 'plc', 'critical', 'Heating', 'Feed water pump 1 tripped', 'Motor overload relay.', 'ana', 22],
  [38, 'sensors', 'major', 'Cooling', 'Chiller 3 pressure high', 'Discharge at 19.4 bar.', 'mara', 64],
  [55, 'prometheus', 'major', 'IT', 'MES gateway unreachable', 'No reply for 5 minutes.', 'ben', 171],
  [76, 'mail', 'info', 'Building', 'Hall 2 roof light leaking', 'Water near column F4.', 'tomas', 95],
  [99, 'plc', 'major', 'Machine', 'Conveyor 3 motor hot', 'Winding at 118 °C.', 'jonas', 41],
  [126, 'sensors', 'critical', 'Safety', 'CO above 30 ppm in boiler house', 'Detector CO-02.', 'mara', 143],
  [149, 'prometheus', 'info', 'Data', 'Nightly backup ran late', 'Finished after 3 h 10 min.', 'ben', 78],
  [230, 'sensors', 'major', 'Cooling', 'Cold store A door open', 'Open for 12 minutes.', 'ana', 37],
];

/** Closed alerts of the last ten days, which give the reports something to show. */
export const PAST_ALERT_SCRIPTS = PAST_ALERTS.map(
  ([ageHours, source, severity, category, title, text, by, responseSeconds]): AlertScript => ({
    ageMs: ageHours * HOUR_MS,
    from: { source },
    event: { title, text, severity, category },
    followUps: [
      ...(responseSeconds > LEVEL_1_TARGET_SECONDS
        ? [{ afterSeconds: LEVEL_1_TARGET_SECONDS, action: 'escalate' } as const]
        : []),
      { afterSeconds: responseSeconds, action: 'acknowledge', by },
      { afterSeconds: 30 * responseSeconds, action: 'close', by },
    ],
  }),
);
