import type { z } from 'zod';
import type { Endpoint } from '../api';
import type { Instant } from '../time';

/** The unit of sync: one company's data, or one user's settings. */
export interface Scope {
  kind: 'company' | 'user';
  id: string;
}

/** A kind of row that devices keep offline. */
export interface Entity {
  readonly name: string;
  readonly scopeKind: Scope['kind'];
  /** The fields that devices write. Each is a unit of conflict. No defaults. */
  readonly fieldsSchema: z.ZodObject;
  /** Fields that only a create may set. */
  readonly immutableFields?: readonly string[];
  /** Read-only fields that the server adds. A create predicts them. */
  readonly derivedSchema?: z.ZodObject;
  /**
   * `field` holds the id of a file, which a device uploads before any mutation
   * that sets it. The endpoint's parameters are `companyId` and `fileRef`.
   */
  readonly file?: {
    field: string;
    uploadEndpoint: Omit<Endpoint, 'query' | 'body'>;
  };
  /** pt-BR names, for messages about edits that were refused or overwritten. */
  readonly label: string;
  readonly fieldLabels: Readonly<Record<string, string>>;
  /** Fields whose text is shown with a refused edit, so that it is not lost. */
  readonly typedFields?: readonly string[];
  /** pt-BR text for a create that duplicated an existing row. */
  readonly duplicateMessage?: string;
  /** Makes the entity a singleton: one row per scope, with the scope's id. */
  readonly defaults?: object;
}

export type SingletonEntity = Entity & { readonly defaults: object };

export function defineEntity<const E extends Entity>(
  entity: E & {
    fieldLabels: Record<keyof Fields<E>, string>;
    defaults?: Fields<E>;
  },
): E {
  return entity;
}

export type FieldValues = Record<string, unknown>;

export type Fields<E extends Entity> = z.output<E['fieldsSchema']>;

export type DerivedFields<E extends Entity> = E extends {
  derivedSchema: z.ZodObject;
}
  ? z.output<E['derivedSchema']>
  : unknown;

interface RowMetadata {
  id: string;
  /** 0 until the server has confirmed the row. */
  version: number;
  updatedAt: Instant;
  /** Null when no user, or a deleted one, last changed the row. */
  updatedBy: string | null;
  /** The row has local edits that the server has not answered. */
  isPending?: true;
}

export type Row<E extends Entity> = RowMetadata & Fields<E> & DerivedFields<E>;

export type UntypedRow = RowMetadata & FieldValues;
