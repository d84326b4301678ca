import { createDevContext, DEV_REGION, devEnvironmentSchema } from '@/dev/server/create-dev-context';
import { createFunctions } from '@/functions/src/create-functions';

// Every member of the result is a function that the emulator serves.
export = createFunctions(() => createDevContext(devEnvironmentSchema.parse(process.env)), { region: DEV_REGION });
