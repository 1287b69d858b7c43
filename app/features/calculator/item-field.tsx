import { formatNumber } from '@tender-finder/domain/numbers';
import {
  filterItems,
  type TenderItem,
  toSentenceCase,
} from '@tender-finder/domain/tenders';
import { truncateText } from '@tender-finder/domain/text';
import { type ReactElement, useState } from 'react';
import {
  CheckRow,
  ListCard,
  Notice,
  PickerField,
  Sheet,
  TextField,
} from '../../ui';

const WHOLE_TENDER_LABEL = 'Licitação inteira';
const MAX_LISTED_ITEMS = 30;
const MAX_LABEL_LENGTH = 90;

function formatItemLabel({ number, description }: TenderItem): string {
  return `${number} · ${toSentenceCase(truncateText(description, MAX_LABEL_LENGTH))}`;
}

interface ItemFieldProps {
  items: TenderItem[];
  value: TenderItem | undefined;
  onChange: (item: TenderItem | undefined) => void;
}

export function ItemField({
  items,
  value,
  onChange,
}: ItemFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [filterText, setFilterText] = useState('');
  const matchingItems = isOpen ? filterItems(items, filterText) : [];

  function selectItem(item: TenderItem | undefined): void {
    setIsOpen(false);
    onChange(item);
  }

  return (
    <>
      <PickerField
        label="Item"
        valueText={value ? formatItemLabel(value) : WHOLE_TENDER_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Item" onClose={() => setIsOpen(false)}>
          {items.length > MAX_LISTED_ITEMS && (
            <TextField
              label="Filtrar por nome ou número"
              value={filterText}
              onChangeText={setFilterText}
            />
          )}
          <ListCard>
            <CheckRow
              role="radio"
              title={WHOLE_TENDER_LABEL}
              value={!value}
              onChange={() => selectItem(undefined)}
            />
            {matchingItems.slice(0, MAX_LISTED_ITEMS).map((item) => (
              <CheckRow
                key={item.number}
                role="radio"
                title={formatItemLabel(item)}
                description={`Quantidade: ${formatNumber(item.quantity)}`}
                value={item.number === value?.number}
                onChange={() => selectItem(item)}
              />
            ))}
          </ListCard>
          {matchingItems.length > MAX_LISTED_ITEMS && (
            <Notice
              message={`Estes são os ${MAX_LISTED_ITEMS} primeiros. Filtre para ver os outros.`}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
