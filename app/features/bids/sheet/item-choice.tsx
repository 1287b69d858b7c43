import {
  buildChosenItems,
  MAX_BID_LINE_COUNT,
} from '@tender-finder/domain/bids';
import {
  formatCount,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import { filterItems, type TenderItem } from '@tender-finder/domain/tenders';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import {
  Button,
  CheckRow,
  Chip,
  Column,
  createStyles,
  Divider,
  Notice,
  PAGE_PADDING,
  Row,
  Screen,
  Text,
  useActionRunner,
  useDiscardGuard,
} from '../../../ui';
import type { BidStore } from '../bid-store';
import { formatItemQuantity, formatItemTitle } from '../describe-item';
import { ItemSearchField } from './item-search-field';
import { useSuggestedItems } from './use-suggested-items';

function listNumbers(items: readonly { number: number }[]): number[] {
  return items.map(({ number }) => number);
}

function describeItem(item: TenderItem): string {
  const estimate =
    item.estUnitValue && `estimado ${formatUnitPrice(item.estUnitValue)}`;
  const cancellation = item.status === 'cancelled' && 'cancelado';
  return [formatItemQuantity(item), estimate, cancellation]
    .filter(Boolean)
    .join(' · ');
}

interface ItemChoiceProps {
  store: BidStore;
  onSaved?: () => void;
}

/** A whole screen. An empty sheet starts with the items that the company sells. */
export const ItemChoice = observer(function ItemChoice({
  store,
  onSaved,
}: ItemChoiceProps) {
  const styles = useStyles();
  const runAction = useActionRunner();
  const { tender, sheet } = store;
  const { suggestedItems, isLoading } = useSuggestedItems(tender);
  const [searchText, setSearchText] = useState('');
  const [editedNumbers, setEditedNumbers] = useState<number[]>();
  const allowLeaving = useDiscardGuard(editedNumbers !== undefined);
  const listedItems = useMemo(
    () => filterItems(tender.items, searchText),
    [tender.items, searchText],
  );
  const numbers = new Set(
    editedNumbers ??
      listNumbers(store.items.length > 0 ? store.items : suggestedItems),
  );
  const isOverLimit = numbers.size > MAX_BID_LINE_COUNT;

  function setChosen(
    items: readonly { number: number }[],
    isChosen: boolean,
  ): void {
    const changedNumbers = new Set(listNumbers(items));
    const otherNumbers = [...numbers].filter(
      (number) => !changedNumbers.has(number),
    );
    setEditedNumbers(
      isChosen ? [...otherNumbers, ...changedNumbers] : otherNumbers,
    );
  }

  function saveChoice(): void {
    store.updateSheet({
      chosenItems: buildChosenItems(
        [...numbers],
        sheet.chosenItems,
        suggestedItems,
      ),
    });
    allowLeaving();
    onSaved?.();
  }

  return (
    <Screen
      title="Escolher itens"
      isScrollable={false}
      footer={
        <>
          {isOverLimit && (
            <Notice
              tone="danger"
              message={`Uma planilha aceita até ${formatNumber(MAX_BID_LINE_COUNT)} itens.`}
            />
          )}
          <Button
            label={
              numbers.size > 0
                ? `Precificar ${formatCount(numbers.size, 'item', 'itens')}`
                : 'Marque os itens que vai disputar'
            }
            isLoading={isLoading}
            isDisabled={numbers.size === 0 || isOverLimit}
            onPress={() => runAction(saveChoice)}
          />
        </>
      }
    >
      <Column gap={8} style={styles.toolbar}>
        <ItemSearchField value={searchText} onChange={setSearchText} />
        <Row wrap>
          {suggestedItems.length > 0 && (
            <Chip
              label={`Só os seus (${formatNumber(suggestedItems.length)})`}
              onPress={() => setEditedNumbers(listNumbers(suggestedItems))}
            />
          )}
          <Chip
            label={`Todos (${formatNumber(listedItems.length)})`}
            onPress={() => setChosen(listedItems, true)}
          />
          <Chip label="Nenhum" onPress={() => setChosen(listedItems, false)} />
        </Row>
      </Column>
      <FlashList
        data={listedItems}
        keyExtractor={({ number }) => String(number)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <CheckRow
            title={formatItemTitle(item)}
            description={describeItem(item)}
            value={numbers.has(item.number)}
            onChange={(isChosen) => setChosen([item], isChosen)}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.empty}>
            {searchText
              ? 'Nenhum item com esse texto.'
              : 'O órgão não publicou os itens no PNCP.'}
          </Text>
        }
      />
    </Screen>
  );
});

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  empty: { padding: 32 },
}));
