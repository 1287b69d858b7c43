import {
  bidSheetEntity,
  validityInputSchema,
} from '@tender-finder/domain/bids';
import { observer } from 'mobx-react-lite';
import { AutosaveSheet, TextField, useAutosavedField } from '../../../ui';
import { useEntitlement } from '../../billing';
import type { BidStore } from '../bid-store';

interface TermsSheetProps {
  store: BidStore;
  onClose: () => void;
}

export const TermsSheet = observer(function TermsSheet({
  store,
  onClose,
}: TermsSheetProps) {
  const { isReadOnly } = useEntitlement();
  const validityField = useAutosavedField({
    storedText: String(store.sheet.validityDays),
    schema: validityInputSchema,
    onSave: (validityDays) => store.updateSheet({ validityDays }),
  });
  const termsField = useAutosavedField({
    storedText: store.sheet.terms,
    schema: bidSheetEntity.fieldsSchema.shape.terms,
    onSave: (terms) => store.updateSheet({ terms }),
  });

  return (
    <AutosaveSheet
      title="Validade e condições"
      fields={[validityField, termsField]}
      onClose={onClose}
    >
      <TextField
        label="Validade em dias"
        hint="Confira o mínimo no edital."
        inputMode="numeric"
        editable={!isReadOnly}
        {...validityField.props}
      />
      <TextField
        label="Condições"
        hint="Saem na proposta, abaixo do valor total."
        placeholder="Prazo de entrega, garantia, dados bancários, contato…"
        multiline
        editable={!isReadOnly}
        {...termsField.props}
      />
    </AutosaveSheet>
  );
});
