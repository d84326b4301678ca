import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';
import type { DevData } from '@/dev/seed/seed-dev-data';
import { createSampleTeam, sampleTeamOptionsSchema } from '@/dev/server/create-sample-team';
import type { RecordedSend } from '@/dev/server/recording-senders';
import { planSchema } from '@/domain/plan';
import { idSchema } from '@/domain/primitives';
import type { ServerContext } from '@/functions/src/context';
import { runTransaction } from '@/functions/src/db/run-transaction';
import { setPlan } from '@/functions/src/services/billing/set-plan';
import { renderPage } from './render-page';
import { SAMPLE_ALERTS } from './sample-alerts';
import { filterSends, sendFilterSchema, type LoggedSend } from './send-log';

interface StackStatus {
  apiUrl: string;
  smtpPort: number;
  projectId: string;
  firestoreHost: string;
  authHost: string;
}

interface DevConsole {
  /** Until this call, every route but `/sends` answers 503. */
  markReady(devData: DevData, status: StackStatus): void;
  close(): void;
}

const planChangeSchema = z.object({ teamId: idSchema, plan: planSchema });

/** Lets the browser preview, on another port of this machine, read the console. Other sites cannot. */
const allowPreviewOrigin: RequestHandler = (request, response, next) => {
  const origin = URL.parse(request.get('Origin') ?? '');
  if (origin && ['localhost', request.hostname].includes(origin.hostname)) {
    response.set({ 'Access-Control-Allow-Origin': origin.origin, 'Access-Control-Allow-Headers': 'Content-Type' });
  }
  response.vary('Origin');
  next();
};

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof z.ZodError || error instanceof SyntaxError) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    response.status(400).json({ error: { code: 'invalid_request', message } });
  } else {
    response.status(500).json({ error: { code: 'internal', message: String(error) } });
  }
};

function createSendRoutes(sends: LoggedSend[]) {
  return express
    .Router()
    .post('/sends', (request, response) => {
      sends.push({ ...(request.body as RecordedSend), receivedAtMs: Date.now() });
      response.sendStatus(204);
    })
    .get('/sends', (request, response) => {
      response.json({ items: filterSends(sends, sendFilterSchema.parse(request.query)) });
    });
}

function createStackRoutes(context: ServerContext, sends: LoggedSend[], devData: DevData, status: StackStatus) {
  return express
    .Router()
    .get('/', (_request, response) => {
      response.send(renderPage(devData, sends));
    })
    .get('/status', (_request, response) => {
      response.json(status);
    })
    .post('/teams', async (request, response) => {
      response.status(201).json(await createSampleTeam(context, sampleTeamOptionsSchema.parse(request.body ?? {})));
    })
    .post('/plan', async (request, response) => {
      const { teamId, plan } = planChangeSchema.parse(request.body);
      await runTransaction(context, (transaction) => setPlan(transaction, teamId, plan));
      response.sendStatus(204);
    })
    .post('/samples/:index', async (request, response, next) => {
      const sample = SAMPLE_ALERTS[Number(request.params.index)];
      if (!sample) return next();
      const webhookResponse = await fetch(devData.webhookUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(sample.body),
      });
      if (!webhookResponse.ok) throw new Error(`the webhook answered with status=${webhookResponse.status}`);
      response.redirect(303, '/');
    });
}

/** Listens before the emulators start, because the functions report their sends here. */
export async function startConsole(context: ServerContext, bindAddress: string, port: number): Promise<DevConsole> {
  const sends: LoggedSend[] = [];
  let stackRoutes: RequestHandler = (_request, response) => {
    response.status(503).json({ error: { code: 'starting', message: 'The dev stack is starting.' } });
  };

  const server = express()
    .use(allowPreviewOrigin)
    .use(express.static(path.join(__dirname, 'public')))
    // curl labels `-d` as a form, so the Content-Type is ignored.
    .use(express.json({ type: () => true }))
    .use(createSendRoutes(sends))
    .use((request, response, next) => stackRoutes(request, response, next))
    .use(handleError)
    .listen(port, bindAddress);
  await once(server, 'listening');

  return {
    markReady(devData, status) {
      stackRoutes = createStackRoutes(context, sends, devData, status);
    },
    close: () => server.close().closeAllConnections(),
  };
}
