import { z } from 'zod';
import { dateTimeSchema } from '@/domain/primitives';

/** Describes what a client sends (`input`) or receives (`output`). */
export function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    // A Date has no JSON Schema. `override` describes the string that it is serialized to.
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema: generatedSchema }) {
      if (zodSchema === dateTimeSchema) {
        delete generatedSchema.anyOf;
        Object.assign(generatedSchema, { type: 'string', format: 'date-time' });
      }
      // The format says the same, and a response may gain fields without breaking a generated client.
      if (generatedSchema.format === 'date-time') delete generatedSchema.pattern;
      if (generatedSchema.additionalProperties === false) delete generatedSchema.additionalProperties;
    },
  });
  return jsonSchema;
}
