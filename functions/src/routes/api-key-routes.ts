import { MAX_API_KEY_COUNT } from '@/domain/api-key';
import { createApiKeyEndpoint, listApiKeysEndpoint, revokeApiKeyEndpoint } from '@/domain/api/api-key-endpoints';
import { ApiError, createNotFoundError } from '../http/api-error';
import { implementRoute } from '../http/route';
import { apiKeysCollection, createApiKey, listApiKeys } from '../services/api-keys/api-keys';

export const apiKeyRoutes = [
  implementRoute(listApiKeysEndpoint, async ({ transaction, caller }) => ({
    items: await listApiKeys(transaction, caller.id),
    nextCursor: null,
  })),

  implementRoute(createApiKeyEndpoint, async ({ transaction, caller, body }) => {
    if ((await listApiKeys(transaction, caller.id)).length >= MAX_API_KEY_COUNT) {
      throw new ApiError(409, 'limit_reached', `You can have ${MAX_API_KEY_COUNT} API keys. Revoke one first`);
    }
    return createApiKey(transaction, caller, body.name);
  }),

  implementRoute(revokeApiKeyEndpoint, async ({ transaction, caller, params }) => {
    const apiKey = await transaction.get(apiKeysCollection, params.apiKeyId);
    if (apiKey?.userId !== caller.id) throw createNotFoundError('API key');
    transaction.delete(apiKeysCollection, apiKey.id);
  }),
];
