import { formatCnpj } from '@tender-finder/domain/companies';
import { formatCount } from '@tender-finder/domain/numbers';
import { searchBuyersEndpoint } from '@tender-finder/domain/search';
import { formatBuyerAndPlace } from '@tender-finder/domain/tenders';
import { keepPreviousData } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';
import { getUserMessage } from '../../../platform/api/errors';
import { useApiQuery } from '../../../platform/api/use-api';
import { useDebouncedValue } from '../../../platform/use-debounced-value';
import {
  Column,
  Field,
  Icon,
  ListCard,
  ListRow,
  RemovableChips,
  TextField,
} from '../../../ui';

/** Offline, or when the buyer has no open tender, it returns the CNPJ. */
export function useBuyerName(buyerCnpj: string): string {
  const { data } = useApiQuery(
    searchBuyersEndpoint,
    { query: { q: buyerCnpj } },
    { enabled: buyerCnpj !== '', staleTime: Infinity },
  );
  const buyer = data?.items[0];
  return buyer
    ? formatBuyerAndPlace(buyer)
    : buyerCnpj && formatCnpj(buyerCnpj);
}

interface BuyerFieldProps {
  label: string;
  /** A CNPJ, or empty. */
  value: string;
  onChange: (buyerCnpj: string) => void;
}

function BuyerSearch({ label, onChange }: BuyerFieldProps): ReactElement {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const { data, error } = useApiQuery(
    searchBuyersEndpoint,
    { query: { q } },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const buyers = q ? data?.items : undefined;
  return (
    <Column gap={8}>
      <TextField
        label={label}
        placeholder="Nome, cidade ou CNPJ"
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCorrect={false}
        leading={<Icon source={Landmark} />}
        hint={
          buyers?.length === 0
            ? 'Nenhum órgão com esse nome tem licitação aberta.'
            : undefined
        }
        error={error ? getUserMessage(error) : undefined}
      />
      {buyers?.length ? (
        <ListCard>
          {buyers.map((buyer) => (
            <ListRow
              key={buyer.buyerCnpj}
              title={formatBuyerAndPlace(buyer)}
              description={formatCount(buyer.tenderCount, 'aberta', 'abertas')}
              trailing={null}
              onPress={() => onChange(buyer.buyerCnpj)}
            />
          ))}
        </ListCard>
      ) : null}
    </Column>
  );
}

export function BuyerField(props: BuyerFieldProps): ReactElement {
  const buyerName = useBuyerName(props.value);
  if (!props.value) return <BuyerSearch {...props} />;
  return (
    <Field label={props.label}>
      <RemovableChips value={[buyerName]} onChange={() => props.onChange('')} />
    </Field>
  );
}
