import {
  percentInputSchema,
  type PricingRates,
} from '@tender-finder/domain/calculator';
import { formatNumber } from '@tender-finder/domain/numbers';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Field,
  FieldRow,
  SegmentedControl,
  SELECT_ON_FOCUS_PROPS,
  TextField,
  useActionRunner,
  useAutosavedField,
} from '../../../ui';
import { useEntitlement } from '../../billing';
import type { BidStore } from '../bid-store';
import { LINE_FIELDS, RATE_NAMES } from './line-fields';

// Every price depends on these fields, so they are saved at the first pause.
const RATE_SAVE_DELAY_MS = 600;

const PLACES_OPTIONS = [
  { value: '2', label: '2 casas' },
  { value: '4', label: '4 casas' },
];

const RateField = observer(function RateField({
  store,
  name,
}: {
  store: BidStore;
  name: keyof PricingRates;
}) {
  const { isReadOnly } = useEntitlement();
  const { props } = useAutosavedField({
    storedText: formatNumber(store.sheet[name]),
    schema: percentInputSchema,
    saveDelayMs: RATE_SAVE_DELAY_MS,
    onSave: (percent) => store.updateSheet({ [name]: percent }),
  });
  return (
    <TextField
      label={LINE_FIELDS[name].label}
      inputMode="decimal"
      {...SELECT_ON_FOCUS_PROPS}
      editable={!isReadOnly}
      {...props}
    />
  );
});

/** What applies to every line that has no value of its own. */
export const SheetSettings = observer(function SheetSettings({
  store,
}: {
  store: BidStore;
}) {
  const runAction = useActionRunner();
  return (
    <Card style={styles.card}>
      <View style={styles.rates}>
        <FieldRow minFieldWidth={90}>
          {RATE_NAMES.map((name) => (
            <RateField key={name} store={store} name={name} />
          ))}
        </FieldRow>
      </View>
      <View style={styles.places}>
        <Field label="Decimais do preço">
          <SegmentedControl
            options={PLACES_OPTIONS}
            value={String(store.sheet.unitPricePlaces)}
            onChange={(places) =>
              runAction(() =>
                store.updateSheet({ unitPricePlaces: places === '4' ? 4 : 2 }),
              )
            }
          />
        </Field>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  rates: { flexGrow: 3, flexShrink: 1, flexBasis: 294 },
  places: { flexGrow: 1, flexBasis: 170 },
});
