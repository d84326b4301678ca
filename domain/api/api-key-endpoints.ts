import { z } from 'zod';
import { apiKeySchema, newApiKeySchema } from '../api-key';
import { defineEndpoint } from './endpoint';
import { createPageSchema } from './pagination';

const apiKeyEndpoint = { path: '/me/api-keys', access: 'member', requiresSignIn: true } as const;

export const listApiKeysEndpoint = defineEndpoint({
  ...apiKeyEndpoint,
  method: 'GET',
  summary: "List the caller's API keys, newest first",
  status: 200,
  response: createPageSchema(apiKeySchema),
});

export const createApiKeyEndpoint = defineEndpoint({
  ...apiKeyEndpoint,
  method: 'POST',
  summary: 'Create an API key; only this response holds the key',
  returnsSecret: true,
  body: newApiKeySchema,
  status: 201,
  response: apiKeySchema.extend({ key: z.string() }),
});

export const revokeApiKeyEndpoint = defineEndpoint({
  ...apiKeyEndpoint,
  method: 'DELETE',
  path: '/me/api-keys/{apiKeyId}',
  summary: "Revoke one of the caller's API keys",
  status: 204,
});
