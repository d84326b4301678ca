import { z } from 'zod';
import indexConfig from '@/firestore.indexes.json';
import { callFirestoreEmulator } from './test-project';

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});
const usageSchema = z.object({
  reports: z.array(z.object({ index: z.object({ name: z.string(), fields: z.array(fieldSchema) }) })).default([]),
});

function describeIndex(collectionGroup: string | undefined, fields: z.infer<typeof fieldSchema>[]): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${descriptions.join(', ')}`;
}

/** The emulator enforces no index, but reports those that the queries on `projectId` would use in production. */
export async function listMissingIndexes(projectId: string): Promise<string[]> {
  const suffix = `:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports } = usageSchema.parse(await callFirestoreEmulator(projectId, suffix));
  const declaredIndexes = indexConfig.indexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  return reports
    .map(({ index }) => describeIndex(/collectionGroups\/([^/]+)/.exec(index.name)?.[1], index.fields))
    .filter((index) => !declaredIndexes.includes(index));
}
