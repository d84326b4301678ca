import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import type { ServerContext } from './context';
import { createFunctions } from './create-functions';
import { createProductionContext } from './production/create-production-context';
import { parseSecrets } from './production/production-config';

const region = defineString('REGION', { description: "The functions' region. Use the Firestore database's." });
const minInstances = defineInt('API_MIN_INSTANCES', { default: 1 });

// One secret holds every credential, since a deployment requires each declared secret and most gateways are optional.
const serverSecrets = defineSecret('SERVER_SECRETS');

let context: ServerContext | undefined;

function getContext(): ServerContext {
  context ??= createProductionContext({ ...process.env, ...parseSecrets(serverSecrets.value()) });
  return context;
}

// An instance with invalid configuration fails at start-up, which fails the deployment and keeps the previous
// revision serving. FUNCTION_TARGET is unset while the Firebase CLI only lists the functions.
if (process.env.FUNCTION_TARGET) getContext();

export const { api, mail, schedulerEven, schedulerOdd, onChatMessageCreated } = createFunctions(getContext, {
  region,
  minInstances,
  secrets: [serverSecrets],
});
