import type { FastifySerializerCompiler } from 'fastify';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Validates a response and drops its unknown keys. The type provider's own
 * serializer encodes, and Zod compiles only the parsing direction.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    compiledSchema ??= z.compile(schema);
    const { data, error } = compiledSchema.safeParse(response);
    if (error)
      throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(data);
  };
};
