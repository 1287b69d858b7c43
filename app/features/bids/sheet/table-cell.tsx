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

const ROW_STEPS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
};

interface TableCellProps extends LineProps {
  name: LineFieldName;
  grid: CellGrid;
  rowIndex: number;
}

/** Enter and the vertical arrows move along the column, as in a spreadsheet. */
export const TableCell = observer(function TableCell({
  name,
  grid,
  rowIndex,
  ...lineProps
}: TableCellProps) {
  const styles = useStyles();
  const { label, error, ...inputProps } = useLineField(lineProps, name).props;
  const isTypedPrice =
    name === 'typedUnitPrice' && lineProps.line.typedUnitPrice !== null;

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
          const step = ROW_STEPS[event.nativeEvent.key];
          if (!step) return;
          event.preventDefault();
          grid.focusInput(rowIndex + step, name);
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
