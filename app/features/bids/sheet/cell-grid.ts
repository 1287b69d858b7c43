import type { TextInput } from 'react-native';
import type { LineFieldName } from './line-fields';

/** The table's mounted inputs, for moving the focus from row to row. */
export class CellGrid {
  private readonly inputs = new Map<string, TextInput | null>();

  /** Returns the function that unregisters `input`. */
  registerInput(
    rowIndex: number,
    name: LineFieldName,
    input: TextInput | null,
  ): () => void {
    const key = `${rowIndex}/${name}`;
    this.inputs.set(key, input);
    return () => void this.inputs.delete(key);
  }

  /** Returns false when that row is not mounted. */
  focusInput(rowIndex: number, name: LineFieldName): boolean {
    const input = this.inputs.get(`${rowIndex}/${name}`);
    input?.focus();
    return Boolean(input);
  }
}
