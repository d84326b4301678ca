import { accountSamples } from './account-samples';
import { alertSamples } from './alert-samples';
import { dutySamples } from './duty-samples';
import { inboundSamples } from './inbound-samples';
import { mediaSamples } from './media-samples';
import { operatorSamples } from './operator-samples';
import { passkeySamples } from './passkey-samples';
import { reportSamples } from './report-samples';
import type { RouteSample } from './route-sample';
import { sourceSamples } from './source-samples';
import { teamSamples } from './team-samples';

/** One for each route. The reports come early, since they cover every member that earlier samples have added. */
export const routeSamples: RouteSample[] = [
  ...operatorSamples,
  ...reportSamples,
  ...inboundSamples,
  ...alertSamples,
  ...mediaSamples,
  ...dutySamples,
  ...sourceSamples,
  ...accountSamples,
  ...passkeySamples,
  ...teamSamples,
];
