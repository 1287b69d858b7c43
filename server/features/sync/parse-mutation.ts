import {
  type Entity,
  type FieldValues,
  type Mutation,
  mutationSchema,
  type Scope,
} from '@tender-finder/domain/sync';
import type { z } from 'zod';
import type { EntityHandler } from './entity-handler';

export interface ValidMutation {
  mutation: Mutation;
  handler: EntityHandler;
}

function parseChangedFields(
  { fieldsSchema, immutableFields = [] }: Entity,
  fields: FieldValues,
): FieldValues | undefined {
  const fieldSchemas = new Map<string, z.ZodType>(
    Object.entries(fieldsSchema.shape),
  );
  const parsedFields: FieldValues = {};
  for (const [name, value] of Object.entries(fields)) {
    const result = fieldSchemas.get(name)?.safeParse(value);
    if (!result?.success || immutableFields.includes(name)) return undefined;
    parsedFields[name] = result.data;
  }
  return parsedFields;
}

function parseFields(
  entity: Entity,
  { op, fields }: Mutation,
): FieldValues | undefined {
  if (op === 'create') return entity.fieldsSchema.safeParse(fields).data;
  if (op === 'update') return parseChangedFields(entity, fields);
  return {};
}

/** Returns undefined when the mutation is invalid for this scope. */
export function parseMutation(
  input: unknown,
  scope: Scope,
  handlers: EntityHandler[],
): ValidMutation | undefined {
  const mutation = mutationSchema.safeParse(input).data;
  const handler = handlers.find(
    ({ entity }) =>
      entity.name === mutation?.entity && entity.scopeKind === scope.kind,
  );
  if (!mutation || !handler) return undefined;

  const isSingleton = handler.entity.defaults !== undefined;
  if (isSingleton && (mutation.rowId !== scope.id || mutation.op === 'delete'))
    return undefined;

  const fields = parseFields(handler.entity, mutation);
  return fields && { mutation: { ...mutation, fields }, handler };
}
