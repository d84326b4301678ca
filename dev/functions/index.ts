import { createDevContext, DEV_REGION, devEnvironmentSchema } from '@/dev/server/create-dev-context';
import { createFunctions } from '@/functions/src/create-functions';

export const { api, mail, schedulerEven, schedulerOdd } = createFunctions(
  () => createDevContext(devEnvironmentSchema.parse(process.env)),
  { region: DEV_REGION },
);
