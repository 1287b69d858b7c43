import { type Card, cardEntity } from '@tender-finder/domain/funnel';
import {
  decimalInputSchema,
  formatNumber,
} from '@tender-finder/domain/numbers';
import { createOptionalInputSchema } from '@tender-finder/domain/text';
import { observer } from 'mobx-react-lite';
import {
  AutosaveSheet,
  CurrencyPrefix,
  TextField,
  useAutosavedField,
} from '../../../ui';
import { useEntitlement } from '../../billing';
import { ChangeHistorySection } from '../../change-watch';
import { OfflineNotice } from '../../sync';
import { useFunnel } from '../use-funnel';
import { AssigneeField } from './assignee-field';
import { CardActions } from './card-actions';
import { CardLinks } from './card-links';
import { CardResultSection } from './card-result-section';
import { ColumnField } from './column-field';
import { LastChange } from './last-change';
import { TenderSummary } from './tender-summary';

const bidInputSchema = createOptionalInputSchema(decimalInputSchema);

interface CardSheetProps {
  card: Card;
  now: Date;
  onClose: () => void;
}

/** Every field saves itself, so leaving the sheet in any way loses nothing. */
export const CardSheet = observer(function CardSheet({
  card,
  now,
  onClose,
}: CardSheetProps) {
  const funnel = useFunnel();
  const { isReadOnly } = useEntitlement();
  const notesField = useAutosavedField({
    storedText: card.notes,
    schema: cardEntity.fieldsSchema.shape.notes,
    onSave: (notes) => funnel.updateCard(card.id, { notes }),
  });
  const bidField = useAutosavedField({
    storedText:
      card.bidValue === null
        ? ''
        : formatNumber(card.bidValue, { minPlaces: 2 }),
    schema: bidInputSchema,
    onSave: (bidValue) => funnel.updateCard(card.id, { bidValue }),
  });
  const fields = [notesField, bidField];

  function deleteCard(): void {
    // A draft saved after the delete would be refused and parked.
    for (const field of fields) field.saveDraft();
    funnel.deleteCard(card.id);
    onClose();
  }

  return (
    <AutosaveSheet title="Cartão do funil" fields={fields} onClose={onClose}>
      <OfflineNotice />
      <TenderSummary tender={card.tender} now={now} />
      <ChangeHistorySection cardId={card.id} now={now} />
      <CardResultSection card={card} />
      <ColumnField card={card} />
      <TextField
        label="Valor da proposta"
        inputMode="decimal"
        leading={<CurrencyPrefix />}
        editable={!isReadOnly}
        {...bidField.props}
      />
      <TextField
        label="Anotações"
        hint="Salvas automaticamente, para toda a equipe."
        multiline
        editable={!isReadOnly}
        {...notesField.props}
      />
      <AssigneeField card={card} />
      <CardLinks card={card} />
      <CardActions card={card} onDelete={deleteCard} />
      <LastChange card={card} />
    </AutosaveSheet>
  );
});
