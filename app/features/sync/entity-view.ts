import { replayMutation, type UntypedRow } from '@tender-finder/domain/sync';
import { compareShallow, computed, type IComputedValue } from 'mobx';
import type { ConfirmedRows } from './confirmed-rows';
import type { Outbox } from './outbox';

type RowsById = Map<string, UntypedRow>;

interface RowSources {
  confirmed: ConfirmedRows;
  outbox: Outbox;
}

export interface EntityView {
  rowsById: IComputedValue<RowsById>;
  rows: IComputedValue<UntypedRow[]>;
}

function replayOutbox(
  { confirmed, outbox }: RowSources,
  entityName: string,
  userId: string,
): RowsById {
  const rows = new Map(confirmed.rowsByEntity.get(entityName));
  for (const { mutation, derivedFields, sideEffects = [] } of outbox.queued) {
    const edits = sideEffects.filter(({ entity }) => entity === entityName);
    if (mutation.entity === entityName)
      edits.push({
        ...mutation,
        fields: { ...derivedFields, ...mutation.fields },
      });
    for (const edit of edits)
      replayMutation(rows, { ...mutation, ...edit }, userId);
  }
  return rows;
}

function haveSameRows(left: RowsById, right: RowsById): boolean {
  return compareShallow([...left.values()], [...right.values()]);
}

/** One entity's confirmed rows with the queued edits of `userId` applied. */
export function createEntityView(
  sources: RowSources,
  entityName: string,
  userId: string,
): EntityView {
  const rowsById = computed(() => replayOutbox(sources, entityName, userId), {
    equals: haveSameRows,
    keepAlive: true,
  });
  return {
    rowsById,
    rows: computed(() => [...rowsById.get().values()], { keepAlive: true }),
  };
}
