import { observer } from 'mobx-react-lite';
import { TextInput } from 'react-native';
import {
  createStyles,
  Field,
  FONT_FAMILY,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../../../ui';
import type { CellGrid } from './cell-grid';
import type { LineFieldName } from './line-fields';
import { type LineProps, useLineField } from './use-line-field';

/** Only browsers report `shiftKey`. */
interface KeyPress {
  key: string;
  shiftKey?: boolean;
}

interface CellPosition {
  grid: CellGrid;
  rowIndex: number;
  name: LineFieldName;
  columns: readonly LineFieldName[];
}

/** Returns whether the key moved the focus. */
function moveFocus(
  { key, shiftKey }: KeyPress,
  { grid, rowIndex, name, columns }: CellPosition,
): boolean {
  if (key === 'ArrowUp') return grid.focusInput(rowIndex - 1, name);
  if (key === 'ArrowDown') return grid.focusInput(rowIndex + 1, name);
  // The list recycles rows, so their order in the document is not the one on screen.
  const isLeavingRow = key === 'Tab' && !shiftKey && name === columns.at(-1);
  return isLeavingRow && grid.focusInput(rowIndex + 1, columns[0] ?? name);
}

/** Enter and the vertical arrows move along the column, as in a spreadsheet. */
export const TableCell = observer(function TableCell(
  props: LineProps & CellPosition,
) {
  const { grid, rowIndex, name, line } = props;
  const styles = useStyles();
  const { label, error, ...inputProps } = useLineField(props, name).props;
  const isTypedPrice =
    name === 'typedUnitPrice' && line.typedUnitPrice !== null;

  return (
    <Field label={label} isLabelHidden error={error}>
      <TextInput
        {...inputProps}
        ref={(input) => grid.registerInput(rowIndex, name, input)}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => grid.focusInput(rowIndex + 1, name)}
        onKeyPress={(event) => {
          if (moveFocus(event.nativeEvent, props)) event.preventDefault();
        }}
        style={[
          styles.input,
          name !== 'brand' && styles.number,
          isTypedPrice && styles.typed,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
});

const useStyles = createStyles((colors) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.tag,
    borderColor: colors.inputBorder,
    outlineColor: colors.primary,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: 15,
  },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  typed: { backgroundColor: colors.primarySoft, fontWeight: '600' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
