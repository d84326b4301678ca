import type { TaskHandler } from '../../tasks/task';
import { alertEventTaskHandler, webhookDeliveryTaskHandler } from '../outbound-webhooks/deliver-event';
import { heartbeatTaskHandler } from './heartbeats';
import { maintenanceRecheckTaskHandler } from './maintenance';

export const sourceTaskHandlers: TaskHandler[] = [
  heartbeatTaskHandler,
  maintenanceRecheckTaskHandler,
  alertEventTaskHandler,
  webhookDeliveryTaskHandler,
];
