import { formatMoney } from '@tender-finder/domain/numbers';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import {
  AutosaveSheet,
  Column,
  CurrencyPrefix,
  FieldRow,
  ListCard,
  ListRow,
  Text,
  TextField,
} from '../../../ui';
import { useReferencePrices } from '../../market';
import { formatItemQuantity } from '../describe-item';
import { LineWarnings } from './line-warnings';
import { PriceFigures } from './price-figures';
import { type LineProps, useLineField } from './use-line-field';

/** The item's whole description, and every value that a line can have of its own. */
export const LineSheet = observer(function LineSheet({
  onClose,
  ...lineProps
}: LineProps & { onClose: () => void }) {
  const navigation = useAppNavigation();
  const {
    store: { tender },
    line,
  } = lineProps;
  const { item, total, netProfit } = line;
  const neededItems = useMemo(() => [item], [item]);
  const { findPrice } = useReferencePrices(tender, neededItems);
  const fields = {
    brand: useLineField(lineProps, 'brand'),
    cost: useLineField(lineProps, 'unitCost'),
    freight: useLineField(lineProps, 'freight'),
    overhead: useLineField(lineProps, 'overheadPct'),
    margin: useLineField(lineProps, 'marginPct'),
    tax: useLineField(lineProps, 'taxPct'),
    price: useLineField(lineProps, 'typedUnitPrice'),
  };

  function openPastPrices(): void {
    onClose();
    navigation.navigate('ItemPrices', {
      controlNumber: tender.controlNumber,
      itemNumber: String(item.number),
    });
  }

  return (
    <AutosaveSheet
      title={`Item ${item.number}`}
      fields={Object.values(fields)}
      onClose={onClose}
    >
      <Column gap={2}>
        <Text selectable>{item.description}</Text>
        <Text variant="caption" color="muted">
          {formatItemQuantity(item)}
        </Text>
      </Column>
      <TextField {...fields.brand.props} />
      <FieldRow minFieldWidth={120}>
        <TextField leading={<CurrencyPrefix />} {...fields.cost.props} />
        <TextField leading={<CurrencyPrefix />} {...fields.freight.props} />
      </FieldRow>
      <FieldRow minFieldWidth={90}>
        <TextField {...fields.overhead.props} />
        <TextField {...fields.margin.props} />
        <TextField {...fields.tax.props} />
      </FieldRow>
      <TextField
        leading={<CurrencyPrefix />}
        hint="Apague o preço ou um percentual para voltar ao da planilha."
        {...fields.price.props}
      />
      <LineWarnings line={line} />
      <PriceFigures line={line} referencePrice={findPrice(item)} />
      <ListCard>
        {total !== null && (
          <ListRow
            title="Total do item"
            trailing={<Text variant="strong">{formatMoney(total)}</Text>}
          />
        )}
        {netProfit !== null && (
          <ListRow
            title="Lucro líquido"
            trailing={<Text variant="strong">{formatMoney(netProfit)}</Text>}
          />
        )}
        <ListRow
          icon={ChartNoAxesColumn}
          title="Ver quanto já pagaram"
          onPress={openPastPrices}
        />
      </ListCard>
    </AutosaveSheet>
  );
});
