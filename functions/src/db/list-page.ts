import type { Page, PageQuery } from '@/domain/api/pagination';
import type { Collection } from '@/domain/collections';
import { createFieldError } from '../http/api-error';
import type { Database, QueryBuilder, StoredDocument } from './database';

/** Reads one page of the ordered query from `buildQuery`. The cursor is the id of the previous page's last item. */
export async function listPage<D extends StoredDocument>(
  db: Database,
  collection: Collection<D>,
  { limit, cursor }: PageQuery,
  buildQuery: QueryBuilder,
): Promise<Page<D>> {
  const [cursorSnapshot] = await db.getSnapshots(cursor ? [db.getReference(collection, cursor)] : []);
  if (cursorSnapshot?.exists === false) throw createFieldError('cursor', 'This cursor does not belong to this list');

  const documents = await db.query(collection, (query) => {
    const orderedQuery = buildQuery(query).limit(limit + 1);
    return cursorSnapshot ? orderedQuery.startAfter(cursorSnapshot) : orderedQuery;
  });
  const items = documents.slice(0, limit);
  return { items, nextCursor: documents.length > limit ? (items.at(-1)?.id ?? null) : null };
}
