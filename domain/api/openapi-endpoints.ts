import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getOpenApiEndpoint = defineEndpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Get this OpenAPI document',
  access: 'public',
  status: 200,
  response: z.looseObject({ openapi: z.string() }),
});
