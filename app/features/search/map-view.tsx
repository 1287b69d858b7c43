import { formatNumber } from '@tender-finder/domain/numbers';
import { STATE_NAMES, type Uf, UFS } from '@tender-finder/domain/places';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { lazy, type ReactElement, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Text,
  useIsWide,
} from '../../ui';
import { MapLegend } from './map-legend';

function MapUnavailable(): ReactElement {
  return <Notice message="O mapa não carregou. Escolha o estado na lista." />;
}

// The outlines are a separate download on the web, which can fail.
const BrazilMap = lazy(() =>
  import('./brazil-map').then(
    (module) => ({ default: module.BrazilMap }),
    () => ({ default: MapUnavailable }),
  ),
);

interface MapViewProps {
  countByUf: Record<string, number>;
  onSelect: (uf: Uf) => void;
}

function StateList({ countByUf, onSelect }: MapViewProps): ReactElement {
  const states = UFS.map((uf) => ({ uf, count: countByUf[uf] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const unknownStateCount = countByUf[''];
  return (
    <ListCard>
      {states.map(({ uf, count }) => (
        <ListRow
          key={uf}
          title={STATE_NAMES[uf]}
          onPress={() => onSelect(uf)}
          trailing={
            <>
              <Text variant="strong" testID="state-count">
                {formatNumber(count)}
              </Text>
              <Icon source={ChevronRight} size={18} />
            </>
          }
        />
      ))}
      {unknownStateCount !== undefined && (
        <ListRow
          title="Estado não informado"
          trailing={
            <Text variant="strong">{formatNumber(unknownStateCount)}</Text>
          }
        />
      )}
    </ListCard>
  );
}

export function MapView(props: MapViewProps): ReactElement {
  const isWide = useIsWide();
  const maxCount = Math.max(...Object.values(props.countByUf));
  return (
    <Column style={isWide && styles.wideLayout}>
      <Card style={isWide && styles.wideMapCard}>
        {/* Screen readers and keyboards use the list. */}
        <View aria-hidden style={styles.map}>
          <Suspense>
            <BrazilMap {...props} maxCount={maxCount} />
          </Suspense>
        </View>
        <MapLegend maxCount={maxCount} />
        <Text variant="caption" color="muted" align="center">
          Mapa: MapSVG e svg-maps, CC BY 4.0
        </Text>
      </Card>
      <Column grow={isWide}>
        <StateList {...props} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', maxWidth: 540, aspectRatio: 1, alignSelf: 'center' },
  wideLayout: { flexDirection: 'row', alignItems: 'flex-start' },
  wideMapCard: { flex: 2 },
});
