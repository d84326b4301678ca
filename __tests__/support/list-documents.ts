import { z } from 'zod';
import { getFirestoreHost } from './test-project';

const queryResultSchema = z.array(z.object({ document: z.looseObject({ name: z.string() }).optional() }));

/** Resolves with the JSON, update time included, of every document whose path or fields hold one of `ids`. */
export async function listDocumentsMentioning(projectId: string, ids: readonly string[]): Promise<string[]> {
  const url = `http://${getFirestoreHost()}/v1/projects/${projectId}/databases/(default)/documents:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    // The emulator lets this token bypass the rules.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return queryResultSchema
    .parse(await response.json())
    .flatMap(({ document }) => (document ? [JSON.stringify(document)] : []))
    .filter((json) => ids.some((id) => json.includes(id)));
}
