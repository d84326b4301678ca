import { type Endpoint, errorResponseSchema } from '@/domain/api/endpoint';
import { describeOperation } from './describe-operation';
import { toJsonSchema } from './json-schema';

const createBearerScheme = (description: string) => ({ type: 'http', scheme: 'bearer', description });

/** The `mail` function has its own URL, which only the operator knows. */
const MAIL_OPERATION_FIELDS = {
  servers: [
    {
      url: '{mailUrl}/v1',
      variables: { mailUrl: { default: 'https://mail.example', description: 'The URL of the mail function' } },
    },
  ],
  security: [{ mailRelaySecret: [] }],
};

function describeComponents() {
  return {
    securitySchemes: {
      idToken: createBearerScheme('The Firebase ID token of a signed-in member'),
      apiKey: createBearerScheme("A member's API key. It has that member's role"),
      mailRelaySecret: createBearerScheme("The deployment's MAIL_RELAY_SECRET"),
    },
    parameters: {
      IdempotencyKey: {
        name: 'Idempotency-Key',
        in: 'header',
        description: 'A repeat of a successful request with the same key and body changes nothing',
        schema: { type: 'string' },
      },
    },
    responses: {
      Error: {
        description: 'A refusal (4xx) or a temporary failure (503)',
        content: { 'application/json': { schema: toJsonSchema(errorResponseSchema, 'output') } },
      },
    },
  };
}

interface DocumentInput {
  apiUrl: string;
  apiEndpoints: readonly Endpoint[];
  mailEndpoints: readonly Endpoint[];
}

export function createOpenApiDocument({ apiUrl, apiEndpoints, mailEndpoints }: DocumentInput) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of [...apiEndpoints, ...mailEndpoints]) {
    const operation = {
      ...describeOperation(endpoint),
      ...(mailEndpoints.includes(endpoint) && MAIL_OPERATION_FIELDS),
    };
    paths[endpoint.path] = { ...paths[endpoint.path], [endpoint.method.toLowerCase()]: operation };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Rousewell API', version: '1' },
    servers: [{ url: apiUrl }],
    paths,
    components: describeComponents(),
  };
}
