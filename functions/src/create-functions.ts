import type { Express } from 'express';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import { type HttpsOptions, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { ServerContext } from './context';
import { createHttpApp } from './http/create-http-app';
import type { Route } from './http/route';
import { apiRoutes, mailFunctionRoutes } from './routes/all-routes';
import { handleChatMessage } from './services/chat/handle-chat-message';
import { runScheduler } from './tasks/scheduler';

export type DeploymentOptions = Pick<HttpsOptions, 'minInstances'> & Pick<GlobalOptions, 'region' | 'secrets'>;

/** `createContext` runs once, at the first invocation, because secrets are unavailable while the module loads. */
export function createFunctions(createContext: () => ServerContext, { minInstances, ...options }: DeploymentOptions) {
  let context: ServerContext | undefined;
  const getContext = () => (context ??= createContext());

  function serveRoutes(routes: Route[], httpsOptions: HttpsOptions) {
    let app: Express | undefined;
    return onRequest({ ...options, ...httpsOptions, invoker: 'public' }, (request, response) => {
      app ??= createHttpApp(getContext(), routes);
      app(request, response);
    });
  }

  // Runs of one schedule never overlap, so two schedules alternate and their 75 s windows leave no gap.
  function scheduleRuns(schedule: string) {
    return onSchedule({ ...options, schedule, memory: '512MiB', timeoutSeconds: 115 }, () =>
      runScheduler(getContext()),
    );
  }

  return {
    api: serveRoutes(apiRoutes, { minInstances, memory: '512MiB', timeoutSeconds: 120 }),
    mail: serveRoutes(mailFunctionRoutes, { memory: '1GiB', concurrency: 2, timeoutSeconds: 120 }),
    schedulerEven: scheduleRuns('0-58/2 * * * *'),
    schedulerOdd: scheduleRuns('1-59/2 * * * *'),
    onChatMessageCreated: onDocumentCreated(
      { ...options, document: 'teams/{teamId}/messages/{messageId}', retry: true },
      ({ params }) => handleChatMessage(getContext(), params.teamId, params.messageId),
    ),
  };
}
