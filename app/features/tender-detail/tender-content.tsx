import type { Uf } from '@tender-finder/domain/places';
import {
  filterItems,
  moveItemFirst,
  type TenderDetail,
} from '@tender-finder/domain/tenders';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../platform/use-now';
import {
  Column,
  Icon,
  Notice,
  PAGE_PADDING,
  SegmentedControl,
  Skeleton,
  TextField,
} from '../../ui';
import { ChallengeNotice } from '../agenda';
import { FitCard, useFit } from '../fit';
import { ItemReferencePrice, ReferencePriceFilter } from '../market';
import { ItemMatchLine, useItemMatches } from '../products';
import { ActionChips } from './action-chips';
import { AttachmentList } from './attachment-list';
import { ItemCard } from './item-card';
import { OfficialRecord } from './official-record';
import { TenderSummary } from './tender-summary';
import { useSections } from './use-sections';

const MIN_FILTERABLE_ITEM_COUNT = 6;

export const TenderContent = observer(function TenderContent({
  tender,
  firstItemNumber,
}: {
  tender: TenderDetail;
  firstItemNumber: string | undefined;
}) {
  const now = useNow();
  const fitQuery = useFit(tender);
  const { ownItems, summary } = useItemMatches(tender);
  const { options, section, setSection, sectionItems } = useSections(
    tender,
    ownItems,
    firstItemNumber,
  );
  const [priceUf, setPriceUf] = useState<Uf>();
  const [filterText, setFilterText] = useState('');
  const deferredFilterText = useDeferredValue(filterText);
  const items = useMemo(
    () =>
      moveItemFirst(
        filterItems(sectionItems, deferredFilterText),
        firstItemNumber,
      ),
    [sectionItems, deferredFilterText, firstItemNumber],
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
          <ItemCard controlNumber={tender.controlNumber} item={item}>
            <ItemMatchLine
              controlNumber={tender.controlNumber}
              item={item}
              ownItem={ownItems.get(item.number)}
            />
            <ItemReferencePrice tender={tender} item={item} uf={priceUf} />
          </ItemCard>
        </View>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          <TenderSummary tender={tender} now={now} />
          <FitCard query={fitQuery} ownItemsSummary={summary} />
          <ActionChips tender={tender} />
          <OfficialRecord tender={tender} />
          <ChallengeNotice tender={tender} now={now} />
          {areItemsLoaded && (
            <SegmentedControl
              options={options}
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
          {isItemSection && tender.items.length > 0 && (
            <ReferencePriceFilter uf={priceUf} onChange={setPriceUf} />
          )}
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
  header: { paddingBottom: 12 },
  row: { paddingBottom: 8 },
});
