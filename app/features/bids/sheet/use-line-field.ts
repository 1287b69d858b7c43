import type { BidLine } from '@tender-finder/domain/bids';
import {
  type AutosavedField,
  SELECT_ON_FOCUS_PROPS,
  type TextFieldProps,
  useAutosavedField,
} from '../../../ui';
import { useEntitlement } from '../../billing';
import type { BidStore, LineEdit } from '../bid-store';
import { LINE_FIELDS, type LineFieldName } from './line-fields';

export interface LineProps {
  store: BidStore;
  line: BidLine;
}

interface LineField extends AutosavedField {
  props: TextFieldProps;
}

/** Call it in an `observer`. Prices follow each keystroke; the edit is saved on a pause or on blur. */
export function useLineField(
  { store, line }: LineProps,
  name: LineFieldName,
): LineField {
  const { isReadOnly } = useEntitlement();
  const { label, inputMode, getSchema, formatValue } = LINE_FIELDS[name];
  const schema = getSchema(line);
  const itemNumber = line.item.number;

  function buildEdit(value: string | null): LineEdit {
    // A margin would have no effect beside a typed price, so it replaces it.
    const replacesPrice = name === 'marginPct' && value !== null;
    return {
      itemNumber,
      overrides: {
        [name]: value,
        ...(replacesPrice && { typedUnitPrice: null }),
      },
    };
  }

  const { props, saveDraft } = useAutosavedField({
    storedText: formatValue(line),
    schema,
    onSave: (value) => store.updateLine(buildEdit(value)),
  });

  return {
    saveDraft,
    props: {
      ...props,
      label,
      'aria-label': `${label} do item ${itemNumber}`,
      inputMode,
      ...SELECT_ON_FOCUS_PROPS,
      editable: !isReadOnly,
      onChangeText(text) {
        const result = schema.safeParse(text);
        props.onChangeText?.(text);
        store.setDraft(result.success ? buildEdit(result.data) : undefined);
      },
    },
  };
}
