import { z } from 'zod';
import { setUpTestServer } from '@/__tests__/support/set-up-test-server';
import { createAlertEndpoint, getAlertEndpoint, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { createApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import type { Endpoint } from '@/domain/api/endpoint';
import { getOpenApiEndpoint } from '@/domain/api/openapi-endpoints';
import { apiRoutes, mailFunctionRoutes } from '@/functions/src/routes/all-routes';

const server = setUpTestServer();

const contentSchema = z.record(z.string(), z.object({ schema: z.looseObject({}).optional() }));
const responsesSchema = z.record(z.string(), z.object({ content: contentSchema.optional() }));
const operationSchema = z.object({
  operationId: z.string(),
  security: z.array(z.looseObject({})),
  parameters: z.array(z.looseObject({})),
  requestBody: z.object({ required: z.boolean(), content: contentSchema }).optional(),
  responses: responsesSchema,
});
const documentSchema = z.object({
  servers: z.array(z.object({ url: z.string() })),
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
  components: z.object({ responses: responsesSchema }),
});
let document: z.infer<typeof documentSchema>;

beforeAll(async () => {
  document = documentSchema.parse(await server.call(null, getOpenApiEndpoint));
});

const IDEMPOTENCY_PARAMETER = { $ref: '#/components/parameters/IdempotencyKey' };
const endpoints = [...apiRoutes, ...mailFunctionRoutes].map(({ endpoint }) => endpoint);

const getOperation = ({ method, path }: Endpoint) =>
  operationSchema.parse(document.paths[path]?.[method.toLowerCase()]);
const getJsonSchema = (holder?: { content?: z.infer<typeof contentSchema> }) =>
  holder?.content?.['application/json']?.schema ?? { not: {} };

test('documents exactly the registered routes', () => {
  const documentedRoutes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(documentedRoutes.sort()).toEqual(endpoints.map(({ method, path }) => `${method} ${path}`).sort());
});

test('gives every operation its own id', () => {
  expect(new Set(endpoints.map((endpoint) => getOperation(endpoint).operationId)).size).toBe(endpoints.length);
});

test('every operation that documents an ID token refuses a request without one', async () => {
  const securedEndpoints = endpoints.filter((endpoint) => getOperation(endpoint).security[0]?.idToken);
  const params = new Proxy({}, { get: () => 'any' });

  const responses = await Promise.all(securedEndpoints.map((endpoint) => server.request(null, endpoint, { params })));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
});

test('leaves no field of any body without a type', async () => {
  const emptySchemaPattern = /"(?!additionalProperties|default)\w+":\{\}|[[,]\{\}[\],]/g;

  const { body } = await server.request(null, getOpenApiEndpoint);

  expect(JSON.stringify(body).match(emptySchemaPattern)).toBeNull();
});

test('names the API URL as its server', () => {
  expect(document.servers).toEqual([{ url: server.apiUrl }]);
});

test('describes times as date-time strings', () => {
  expect(getJsonSchema(getOperation(getAlertEndpoint).responses[200])).toMatchObject({
    properties: { createdAt: { type: 'string', format: 'date-time' } },
  });
});

test('requires only the fields that have no default', () => {
  expect(getJsonSchema(getOperation(createAlertEndpoint).requestBody)).toMatchObject({ required: ['title'] });
});

test('describes query parameters', () => {
  expect(getOperation(listAlertsEndpoint).parameters).toContainEqual({
    name: 'limit',
    in: 'query',
    required: false,
    schema: { type: 'integer', minimum: 1, maximum: 200, default: 50 },
  });
});

test('offers Idempotency-Key on a POST, unless it returns a secret', () => {
  expect(getOperation(createAlertEndpoint).parameters).toContainEqual(IDEMPOTENCY_PARAMETER);
  expect(getOperation(createApiKeyEndpoint).parameters).not.toContainEqual(IDEMPOTENCY_PARAMETER);
});

test('offers an API key, unless the operation needs a sign-in', () => {
  expect(getOperation(createAlertEndpoint).security).toEqual([{ idToken: [] }, { apiKey: [] }]);
  expect(getOperation(createApiKeyEndpoint).security).toEqual([{ idToken: [] }]);
});

test('a real response matches its documented schema', async () => {
  const [manager] = (await server.createTeam()).members;
  const { body } = await server.request(manager, createAlertEndpoint, { body: { title: 'Pump 4 stopped' } });
  server.takeSends();

  const documentedSchema = z.fromJSONSchema(getJsonSchema(getOperation(createAlertEndpoint).responses[201]));

  expect(documentedSchema.parse(body)).toEqual(body);
});

test('a real refusal matches the documented error', async () => {
  const { body } = await server.request(null, listAlertsEndpoint);

  expect(z.fromJSONSchema(getJsonSchema(document.components.responses.Error)).parse(body)).toEqual(body);
});
