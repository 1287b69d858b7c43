import type { Entity, Row } from '@tender-finder/domain/sync';
import { useState } from 'react';
import type { Replica } from './replica';

/**
 * The row as it was first seen, so that a teammate's edit or delete drops no
 * text from an open form. Call it inside an `observer`.
 */
export function useInitialRow<E extends Entity>(
  replica: Replica,
  entity: E,
  rowId: string | undefined,
): Row<E> | undefined {
  const currentRow = rowId ? replica.findRow(entity, rowId) : undefined;
  const [initialRow, setInitialRow] = useState(currentRow);
  if (currentRow && currentRow.id !== initialRow?.id) setInitialRow(currentRow);
  // A link can change `rowId` while the screen stays mounted.
  return initialRow?.id === rowId ? initialRow : undefined;
}
