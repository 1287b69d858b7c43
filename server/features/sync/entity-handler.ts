import type {
  DerivedFields,
  Entity,
  Fields,
  Mutation,
  Refusal,
  Scope,
} from '@tender-finder/domain/sync';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database';

/** `db` is a transaction that holds the scope's lock. */
export interface WriteContext extends Context {
  scope: Scope;
  userId: string;
}

export interface Write<E extends Entity = Entity> {
  entity: E;
  op: Mutation['op'];
  rowId: string;
  fields: Partial<Fields<E>>;
}

/** How a feature stores the rows of one entity. Sync calls it with valid fields. */
export interface EntityHandler<E extends Entity = Entity> {
  entity: E;
  read(
    db: Database,
    scopeId: string,
    rowIds: string[],
  ): Promise<({ id: string } & Fields<E> & DerivedFields<E>)[]>;
  /** An operation that is left out is refused as `forbidden`. */
  create?(
    context: WriteContext,
    rowId: string,
    fields: Fields<E>,
  ): Promise<void>;
  update?(
    context: WriteContext,
    rowId: string,
    fields: Partial<Fields<E>>,
  ): Promise<void>;
  delete?(context: WriteContext, rowId: string): Promise<void>;
  /** Rules that the schema cannot check. */
  findRefusal?(
    context: WriteContext,
    write: Write<E>,
  ): Promise<Refusal | undefined>;
  /** The id of the live row that a create with these fields would duplicate. */
  findDuplicate?(
    context: WriteContext,
    fields: Fields<E>,
  ): Promise<string | undefined>;
}

export interface SyncRules {
  handlers: EntityHandler[];
  /** Throws unless the user is a member. It runs again under the scope's lock. */
  requireMembership: (
    db: Database,
    userId: string,
    companyId: string,
  ) => Promise<unknown>;
  /** Rules that apply to every entity, such as plan limits. */
  writeGuards: ((
    context: WriteContext,
    write: Write,
  ) => Promise<Refusal | undefined>)[];
}
