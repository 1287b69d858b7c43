import { formatNoticeName } from '@tender-finder/domain/tenders';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  type ScreenParams,
  type ScreenProps,
  useAppNavigation,
} from '../../platform/navigation';
import {
  Column,
  createStyles,
  IconButton,
  PAGE_PADDING,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../ui';
import { TrackButton } from '../funnel';
import { type TenderQuery, useTender } from '../tenders';
import { TenderContent } from './tender-content';
import { TenderFailure } from './tender-failure';

function TenderBody({
  query,
  itemNumber,
}: {
  query: TenderQuery;
  itemNumber: string | undefined;
}): ReactElement {
  const styles = useStyles();
  const { data: tender, error, refetch } = query;
  if (tender)
    return (
      <TenderContent
        key={tender.controlNumber}
        tender={tender}
        firstItemNumber={itemNumber}
      />
    );
  return (
    <View style={styles.placeholder}>
      {error ? <TenderFailure error={error} onRetry={refetch} /> : <Skeleton />}
    </View>
  );
}

function getTitle({ data: tender }: TenderQuery): string {
  return tender ? formatNoticeName(tender) : 'Licitação';
}

export function TenderDetailScreen({
  route,
}: ScreenProps<'TenderDetail'>): ReactElement {
  const query = useTender(route.params.controlNumber);
  return (
    <Screen
      title={getTitle(query)}
      isScrollable={false}
      footer={query.data && <TrackButton tender={query.data} />}
    >
      <TenderBody query={query} itemNumber={route.params.itemNumber} />
    </Screen>
  );
}

/** The detail beside a list, on wide screens. */
export function TenderDetailPane({
  controlNumber,
  itemNumber,
}: ScreenParams['TenderDetail']): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const query = useTender(controlNumber);
  return (
    <Column gap={0} grow role="region" aria-label="Licitação selecionada">
      <Row justify="space-between" style={styles.paneHeader}>
        <Text variant="label" color="muted">
          {getTitle(query)}
        </Text>
        <IconButton
          icon={Maximize2}
          label="Abrir em tela cheia"
          color="muted"
          onPress={() => navigation.navigate('TenderDetail', { controlNumber })}
        />
      </Row>
      <TenderBody query={query} itemNumber={itemNumber} />
      {query.data && (
        <Column gap={8} style={styles.paneFooter}>
          <TrackButton tender={query.data} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { paddingHorizontal: PAGE_PADDING },
  paneHeader: { paddingLeft: PAGE_PADDING, paddingRight: 6 },
  paneFooter: {
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
