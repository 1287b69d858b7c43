import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import {
  type ScreenParams,
  type TabParamList,
  type TabRoute,
  useAppNavigation,
} from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import {
  Column,
  createStyles,
  PAGE_PADDING,
  Row,
  Screen,
  Text,
  useIsWide,
} from '../../ui';
import { AlertBell } from '../alerts';
import { CompanySwitcher } from '../companies';
import { FitScoresProvider } from '../fit';
import { TenderDetailPane } from '../tender-detail';
import { AllFiltersButton } from './filters/filter-chips';
import { ResultList } from './result-list';
import { SearchBox } from './search-box';
import {
  formatSearchParams,
  parseSearchParams,
  type SearchState,
  type SearchStateProps,
} from './search-state';
import { SampleDataTag, SearchSummary } from './search-summary';
import { SearchToolbar } from './search-toolbar';
import { useSearch } from './use-search';
import { ViewContent } from './view-content';

const WIDE_MAX_WIDTH = 1440;

function SearchResults(props: SearchStateProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const now = useNow();
  const search = useSearch(props.state);
  const hasPane = isWide && props.state.view !== 'map';
  const tenders = search.rows?.data?.items ?? [];
  const selectedNumber = hasPane
    ? (props.state.selected ?? tenders[0]?.controlNumber)
    : undefined;

  function buildDetailParams(
    controlNumber: string,
  ): ScreenParams['TenderDetail'] {
    const item = tenders.find(
      (tender) => tender.controlNumber === controlNumber,
    )?.matchedItem;
    return { controlNumber, itemNumber: item?.number.toString() };
  }

  function openTender(controlNumber: string): void {
    if (hasPane) props.onChange({ selected: controlNumber });
    else navigation.navigate('TenderDetail', buildDetailParams(controlNumber));
  }

  return (
    <FitScoresProvider
      listName="search"
      controlNumbers={tenders.map(({ controlNumber }) => controlNumber)}
    >
      {isWide && (
        <View style={styles.wideToolbar}>
          <SearchToolbar {...props} />
        </View>
      )}
      <Row gap={0} align="stretch" grow>
        <View style={[styles.list, hasPane && styles.listBesidePane]}>
          <ResultList
            state={props.state}
            search={search}
            now={now}
            selectedNumber={selectedNumber}
            onSelect={openTender}
            header={
              <Column style={[styles.header, isWide && styles.wideHeader]}>
                {!isWide && <SearchToolbar {...props} />}
                <SearchSummary {...props} search={search} now={now} />
                <ViewContent {...props} search={search} now={now} />
              </Column>
            }
          />
        </View>
        {hasPane && (
          <View style={styles.pane}>
            {selectedNumber ? (
              <TenderDetailPane {...buildDetailParams(selectedNumber)} />
            ) : (
              <Text color="muted" align="center">
                A licitação escolhida aparece aqui.
              </Text>
            )}
          </View>
        )}
      </Row>
    </FitScoresProvider>
  );
}

export function FindScreen({
  route,
}: {
  route: TabRoute<'Find'>;
}): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Find'>>();
  const isWide = useIsWide();
  const state = useMemo(() => parseSearchParams(route.params), [route.params]);

  function changeState(changes: SearchState): void {
    navigation.replaceParams(
      formatSearchParams({ ...state, selected: undefined, ...changes }),
    );
  }

  return (
    <Screen
      title="Buscar"
      overline={<CompanySwitcher />}
      actions={
        <Row gap={0} style={{ flexShrink: 1 }}>
          <SampleDataTag />
          <AlertBell />
        </Row>
      }
      isScrollable={false}
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
    >
      <SearchBox
        query={state.q ?? ''}
        onSearch={(q) =>
          changeState({ q, exactSpelling: false, includeMentions: false })
        }
        trailing={<AllFiltersButton state={state} onChange={changeState} />}
      >
        <SearchResults state={state} onChange={changeState} />
      </SearchBox>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  wideToolbar: {
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: { paddingBottom: 12 },
  wideHeader: { paddingTop: 12 },
  list: { flex: 2 },
  listBesidePane: { minWidth: 390 },
  pane: {
    flex: 3,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
