import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/primitives';
import type { AlertScript } from './alert-steps';

export const BOILER_SCRIPT: AlertScript = {
  ageMs: 18 * SECOND_MS,
  from: { source: 'plc' },
  event: {
    title: 'Boiler 2 flame failure',
    text: 'Burner locked out after three ignition attempts.',
    severity: 'critical',
    category: 'Heating',
    location: { lat: 53.5461, lon: 9.9661 },
    params: [
      { key: 'Asset', value: 'BLR-02' },
      { key: 'Gas pressure', value: '14 mbar' },
    ],
  },
  followUps: [],
};

export const COLD_STORE_SCRIPT: AlertScript = {
  ageMs: 4 * MINUTE_MS,
  from: { source: 'sensors' },
  event: {
    title: 'Cold store above −15 °C',
    text: 'Cold store B has been warming for 20 minutes. The door contact reads closed.',
    severity: 'major',
    category: 'Cooling',
    dedupKey: 'cold-store-b',
    params: [
      { key: 'Room', value: 'Cold store B' },
      { key: 'Temperature', value: '−13.8 °C' },
    ],
  },
  followUps: [
    { afterSeconds: 90, action: 'recur' },
    { afterSeconds: 120, action: 'escalate' },
    { afterSeconds: 180, action: 'recur' },
  ],
};

export const HISTORIAN_SCRIPT: AlertScript = {
  ageMs: 26 * MINUTE_MS,
  from: { source: 'prometheus' },
  event: {
    title: 'Historian disk 92% full',
    text: 'At the current rate, /data on historian-01 is full in 9 hours.',
    severity: 'major',
    category: 'Data',
    dedupKey: 'historian-disk',
    params: [
      { key: 'instance', value: 'historian-01:9100' },
      { key: 'mountpoint', value: '/data' },
    ],
  },
  followUps: [
    { afterSeconds: 120, action: 'escalate' },
    { afterSeconds: 148, action: 'acknowledge', by: 'ben' },
    { afterSeconds: 420, action: 'annotate', by: 'ben', text: 'Moving the oldest archives to the NAS. About an hour.' },
  ],
};

export const GATE_SCRIPT: AlertScript = {
  ageMs: 65 * MINUTE_MS,
  from: { source: 'mail' },
  event: {
    title: 'Gate 2 barrier stuck',
    text: 'The barrier stops halfway. We are sending lorries through gate 1.',
    severity: 'info',
    category: 'Access',
  },
  followUps: [{ afterSeconds: 48, action: 'acknowledge', by: 'ana' }],
};

export const FILTER_SCRIPT: AlertScript = {
  ageMs: 3 * HOUR_MS,
  from: { member: 'mara' },
  event: {
    title: 'Filter change, line 4',
    text: 'Differential pressure is at the limit. Spare filters are on shelf C2.',
    severity: 'info',
    category: 'Service',
  },
  followUps: [
    { afterSeconds: 35, action: 'acknowledge', by: 'jonas' },
    { afterSeconds: 1500, action: 'annotate', by: 'jonas', text: 'Changed both. Two spares left.' },
    { afterSeconds: 1520, action: 'close', by: 'jonas' },
  ],
};
