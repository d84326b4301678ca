import { getOpenApiEndpoint } from '@/domain/api/openapi-endpoints';
import { implementRoute, type Route } from '../http/route';
import { createOpenApiDocument } from '../openapi/create-document';

/** Documents `apiRoutes`, itself and `mailRoutes`. The document is generated at its first request. */
export function createOpenApiRoute(apiRoutes: readonly Route[], mailRoutes: readonly Route[]): Route {
  let document: ReturnType<typeof createOpenApiDocument> | undefined;
  return implementRoute(getOpenApiEndpoint, ({ context }) => {
    document ??= createOpenApiDocument({
      apiUrl: context.config.apiUrl,
      apiEndpoints: [...apiRoutes.map(({ endpoint }) => endpoint), getOpenApiEndpoint],
      mailEndpoints: mailRoutes.map(({ endpoint }) => endpoint),
    });
    return document;
  });
}
