import brazil from '@svg-maps/brazil';
import { type Uf, ufSchema } from '@tender-finder/domain/places';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui';
import { getShadeOpacity } from './map-legend';

// The package's declarations import a type package that it does not install.
const { viewBox, locations } = brazil as {
  viewBox: string;
  locations: { id: string; path: string }[];
};

/** On the web, `onPress` adds responder props that React DOM reports as errors. */
function buildPressProps(onPress: () => void): object {
  return Platform.OS === 'web'
    ? { onPress: null, onClick: onPress }
    : { onPress };
}

interface BrazilMapProps {
  countByUf: Record<string, number>;
  maxCount: number;
  onSelect: (uf: Uf) => void;
}

export function BrazilMap({
  countByUf,
  maxCount,
  onSelect,
}: BrazilMapProps): ReactElement {
  const colors = useColors();
  return (
    <Svg viewBox={viewBox} width="100%" height="100%">
      {locations.map(({ id, path }) => {
        const uf = ufSchema.parse(id.toUpperCase());
        return (
          <Path
            key={uf}
            testID={`map-${uf}`}
            d={path}
            fill={colors.primary}
            fillOpacity={getShadeOpacity((countByUf[uf] ?? 0) / maxCount)}
            stroke={colors.card}
            strokeWidth={1.2}
            {...buildPressProps(() => onSelect(uf))}
          />
        );
      })}
    </Svg>
  );
}
