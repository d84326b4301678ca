import { z } from 'zod';
import { MAX_PARAM_KEY_LENGTH } from './alert';
import { listJsonFields } from './json-fields';
import type { Severity } from './severity';
import { parseSeverityName } from './severity-names';

const mappingTextSchema = z.string().trim().max(MAX_PARAM_KEY_LENGTH, `Use at most ${MAX_PARAM_KEY_LENGTH} characters`);

/** Each path is a key that `listJsonFields` returns, in any letter case. An empty path is not mapped. */
export const fieldMappingSchema = z
  .object({
    titlePath: mappingTextSchema,
    textPath: mappingTextSchema,
    severityPath: mappingTextSchema,
    dedupKeyPath: mappingTextSchema,
    /** The event is a recovery when this field equals `recoveryValue`, in any letter case. */
    recoveryPath: mappingTextSchema,
    recoveryValue: mappingTextSchema,
  })
  .refine(({ recoveryPath, recoveryValue }) => !recoveryPath || recoveryValue, {
    path: ['recoveryValue'],
    error: 'Enter the value that means recovered',
  })
  .refine(({ recoveryPath, dedupKeyPath }) => !recoveryPath || dedupKeyPath, {
    path: ['dedupKeyPath'],
    error: 'Choose a key, so that a recovery finds its alert',
  });
export type FieldMapping = z.infer<typeof fieldMappingSchema>;

export const EMPTY_FIELD_MAPPING: FieldMapping = {
  titlePath: '',
  textPath: '',
  severityPath: '',
  dedupKeyPath: '',
  recoveryPath: '',
  recoveryValue: '',
};

/** A field is undefined when it is not mapped or the payload has no usable value at its path. */
interface MappedFields {
  title: string | undefined;
  text: string | undefined;
  severity: Severity | undefined;
  dedupKey: string | undefined;
  isRecovery: boolean;
}

export function applyFieldMapping(mapping: FieldMapping, payload: unknown): MappedFields {
  const valueByPath = new Map(listJsonFields(payload).map(({ key, value }) => [key.toLowerCase(), value]));
  const getValue = (path: string) => (path ? valueByPath.get(path.toLowerCase()) : undefined);
  return {
    title: getValue(mapping.titlePath),
    text: getValue(mapping.textPath),
    severity: parseSeverityName(getValue(mapping.severityPath)),
    dedupKey: getValue(mapping.dedupKeyPath),
    isRecovery: getValue(mapping.recoveryPath)?.toLowerCase() === mapping.recoveryValue.toLowerCase(),
  };
}
