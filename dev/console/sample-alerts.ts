/** Webhook bodies for the console's buttons. */
export const SAMPLE_ALERTS = [
  {
    label: 'Critical, with a map',
    body: {
      title: 'Ammonia leak in compressor room',
      text: 'Detector NH3-04 reads 38 ppm and rising. Ventilation has started.',
      severity: 'critical',
      lat: 53.5458,
      lon: 9.9672,
      Detector: 'NH3-04',
    },
  },
  {
    label: 'Major',
    body: { title: 'Conveyor 3 belt slipping', text: 'Belt speed is 18% below the drive speed.', severity: 'major' },
  },
  {
    label: 'Info',
    body: { title: 'Generator test run finished', text: 'Ran 30 minutes at 60% load.', severity: 'info' },
  },
];
