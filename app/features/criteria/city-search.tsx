import {
  type City,
  formatCity,
  listCitiesEndpoint,
} from '@tender-finder/domain/places';
import { keepPreviousData } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { getUserMessage } from '../../platform/api/errors';
import { useApiQuery } from '../../platform/api/use-api';
import { useDebouncedValue } from '../../platform/use-debounced-value';
import {
  Column,
  type FieldProps,
  Icon,
  ListCard,
  ListRow,
  type ListValueProps,
  RemovableChips,
  TextField,
} from '../../ui';

interface CitySearchProps extends FieldProps {
  onSelect: (city: City) => void;
  autoFocus?: boolean;
}

export function CitySearch({
  onSelect,
  ...field
}: CitySearchProps): ReactElement {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = useApiQuery(
    listCitiesEndpoint,
    { query: { q } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const cities = text.trim() && q ? query.data?.items : undefined;

  function selectCity(city: City): void {
    setText('');
    onSelect(city);
  }

  return (
    <Column gap={8}>
      <TextField
        {...field}
        value={text}
        onChangeText={setText}
        maxLength={100}
        placeholder="Digite o nome"
        autoCorrect={false}
        leading={<Icon source={MapPin} />}
        hint={
          cities?.length === 0 ? 'Nenhum município com esse nome.' : field.hint
        }
        error={query.error ? getUserMessage(query.error) : field.error}
      />
      {cities && cities.length > 0 && (
        <ListCard>
          {cities.map((city) => (
            <ListRow
              key={city.ibgeCode}
              title={formatCity(city)}
              trailing={null}
              onPress={() => selectCity(city)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}

/** Returns a function that names an IBGE code. Offline it shows the code. */
export function useCityNames(
  ibgeCodes: readonly string[],
): (ibgeCode: string) => string {
  const { data } = useApiQuery(
    listCitiesEndpoint,
    { query: { codes: [...ibgeCodes] } },
    {
      enabled: ibgeCodes.length > 0,
      staleTime: Infinity,
      placeholderData: keepPreviousData,
    },
  );
  return (ibgeCode) => {
    const city = data?.items.find((item) => item.ibgeCode === ibgeCode);
    return city ? formatCity(city) : `Município ${ibgeCode}`;
  };
}

export function CitiesField({
  value,
  onChange,
  ...field
}: FieldProps & ListValueProps<string>): ReactElement {
  const getCityName = useCityNames(value);
  return (
    <Column gap={8}>
      <CitySearch
        {...field}
        onSelect={({ ibgeCode }) =>
          onChange([...new Set([...value, ibgeCode])])
        }
      />
      <RemovableChips
        value={value}
        onChange={onChange}
        getLabel={getCityName}
      />
    </Column>
  );
}
