import { formatNumber } from '@tender-finder/domain/numbers';
import {
  filterItems,
  moveItemFirst,
  type TenderDetail,
} from '@tender-finder/domain/tenders';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../platform/use-now';
import {
  Column,
  Icon,
  Notice,
  type Option,
  PAGE_PADDING,
  SegmentedControl,
  Skeleton,
  TextField,
} from '../../ui';
import { ChallengeNotice } from '../agenda';
import { ActionChips } from './action-chips';
import { AttachmentList } from './attachment-list';
import { ItemCard } from './item-card';
import { OfficialRecord } from './official-record';
import { TenderSummary } from './tender-summary';

const MIN_FILTERABLE_ITEM_COUNT = 6;

type Section = 'items' | 'attachments';

function listSections(tender: TenderDetail): Option<Section>[] {
  return [
    { value: 'items', label: `Itens (${formatNumber(tender.items.length)})` },
    { value: 'attachments', label: `Anexos (${tender.attachments.length})` },
  ];
}

export function TenderContent({
  tender,
  firstItemNumber,
}: {
  tender: TenderDetail;
  firstItemNumber: string | undefined;
}): ReactElement {
  const now = useNow();
  const [section, setSection] = useState<Section>('items');
  const [filterText, setFilterText] = useState('');
  const deferredFilterText = useDeferredValue(filterText);
  const items = useMemo(
    () =>
      moveItemFirst(
        filterItems(tender.items, deferredFilterText),
        firstItemNumber,
      ),
    [tender.items, deferredFilterText, firstItemNumber],
  );
  const areItemsLoaded = tender.itemCount !== null;
  const isItemSection = section !== 'attachments';

  function renderEmptyList(): ReactElement {
    if (!areItemsLoaded) {
      return (
        <Column>
          <Notice message="Buscando os itens e anexos no PNCP…" />
          <Skeleton cardCount={2} />
        </Column>
      );
    }
    if (!isItemSection)
      return <AttachmentList attachments={tender.attachments} />;
    return (
      <Notice
        message={
          filterText
            ? 'Nenhum item com essas palavras.'
            : 'O órgão não publicou itens. Confira o edital.'
        }
      />
    );
  }

  return (
    <FlashList
      data={isItemSection ? items : []}
      keyExtractor={(item) => String(item.number)}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ItemCard controlNumber={tender.controlNumber} item={item} />
        </View>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <TenderSummary tender={tender} now={now} />
          <ActionChips tender={tender} />
          <OfficialRecord tender={tender} />
          <ChallengeNotice tender={tender} now={now} />
          {areItemsLoaded && (
            <SegmentedControl
              options={listSections(tender)}
              value={section}
              onChange={setSection}
            />
          )}
          {isItemSection &&
            tender.items.length >= MIN_FILTERABLE_ITEM_COUNT && (
              <TextField
                label="Filtrar itens"
                isLabelHidden
                placeholder="Filtrar por nome ou número"
                value={filterText}
                onChangeText={setFilterText}
                autoCorrect={false}
                leading={<Icon source={Search} size={18} />}
              />
            )}
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  header: { paddingBottom: 12 },
  row: { paddingBottom: 8 },
});
