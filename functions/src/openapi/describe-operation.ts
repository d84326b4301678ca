import type { z } from 'zod';
import { type Endpoint, PATH_PARAM_PATTERN } from '@/domain/api/endpoint';
import { toJsonSchema } from './json-schema';

const JSON_CONTENT_TYPE = 'application/json';
const ERROR_RESPONSE = { $ref: '#/components/responses/Error' };

/** "POST /alerts/{alertId}/close" becomes "postAlertsAlertIdClose". */
function formatOperationId({ method, path }: Endpoint): string {
  const words = path.match(/[A-Za-z0-9]+/g) ?? [];
  return method.toLowerCase() + words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join('');
}

function describeParameters({ method, path, query, returnsSecret }: Endpoint) {
  const pathParameters = [...path.matchAll(PATH_PARAM_PATTERN)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const querySchema = query && toJsonSchema(query, 'input');
  const queryParameters = Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: querySchema?.required?.includes(name) ?? false,
    schema,
  }));
  const headers = method === 'POST' && !returnsSecret ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : [];
  return [...pathParameters, ...queryParameters, ...headers];
}

function describeContent(schema: z.ZodType | undefined, io: 'input' | 'output', contentType: string | undefined) {
  if (schema) return { [contentType ?? JSON_CONTENT_TYPE]: { schema: toJsonSchema(schema, io) } };
  return contentType ? { [contentType]: {} } : undefined;
}

function describeSecurity({ access, requiresSignIn }: Endpoint): Record<string, string[]>[] {
  if (access === 'public') return [];
  return requiresSignIn ? [{ idToken: [] }] : [{ idToken: [] }, { apiKey: [] }];
}

export function describeOperation(endpoint: Endpoint) {
  const { path, summary, access, body, requestContentType, status, response, responseContentType } = endpoint;
  const requestContent = describeContent(body, 'input', requestContentType);
  return {
    operationId: formatOperationId(endpoint),
    summary,
    description: access === 'manager' ? 'Managers only.' : undefined,
    tags: [path.split('/')[1]],
    security: describeSecurity(endpoint),
    parameters: describeParameters(endpoint),
    requestBody: requestContent && { required: body?.safeParse({}).success === false, content: requestContent },
    responses: {
      [status]: { description: 'Success', content: describeContent(response, 'output', responseContentType) },
      default: ERROR_RESPONSE,
    },
  };
}
