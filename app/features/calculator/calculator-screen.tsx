import {
  calculateBidPrice,
  pricingRatesEntity,
} from '@tender-finder/domain/calculator';
import type { TenderItem } from '@tender-finder/domain/tenders';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../platform/navigation';
import {
  Card,
  Column,
  ListCard,
  Notice,
  Screen,
  SwitchRow,
  useIsWide,
} from '../../ui';
import { useCompany } from '../companies';
import { ReferenceComparison } from '../market';
import { TrackedTenderField, useTender } from '../tenders';
import { useCalculatorForm } from './calculator-form';
import { CostFields } from './cost-fields';
import { ItemField } from './item-field';
import { PriceDetails } from './price-details';
import { PriceSummary } from './price-summary';
import { RateFields } from './rate-fields';
import { SaveBidButton } from './save-bid-button';

const WIDE_MAX_WIDTH = 1000;

/** A tender's only item needs no choosing. */
function findItem(
  items: TenderItem[],
  itemNumber: string | undefined,
): TenderItem | undefined {
  return items.length === 1
    ? items[0]
    : items.find(({ number }) => String(number) === itemNumber);
}

export const CalculatorScreen = observer(function CalculatorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Calculator'>) {
  const { controlNumber, itemNumber } = params;
  const { replica } = useCompany();
  const isWide = useIsWide();
  const [hasFourPlaces, setHasFourPlaces] = useState(false);
  const { data: tender, error, refetch } = useTender(controlNumber);
  const items = tender?.items ?? [];
  const item = findItem(items, itemNumber);
  const { form, input } = useCalculatorForm(
    replica.getSingleton(pricingRatesEntity),
    item?.quantity,
  );
  const price = input && calculateBidPrice(input, hasFourPlaces ? 4 : 2);

  const summary = (
    <>
      <PriceSummary price={price} />
      {price && controlNumber ? (
        <SaveBidButton
          controlNumber={controlNumber}
          tender={tender}
          bidValue={price.bidValue}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title="Calculadora"
      maxWidth={isWide ? WIDE_MAX_WIDTH : undefined}
      footer={!isWide && summary}
    >
      <View style={[styles.panels, isWide && styles.widePanels]}>
        <Column grow={isWide}>
          <TrackedTenderField
            value={controlNumber}
            onChange={(value) =>
              navigation.setParams({
                controlNumber: value ?? undefined,
                itemNumber: undefined,
              })
            }
          />
          {error && !tender && (
            <Notice
              tone="warning"
              message="Não foi possível carregar os itens. Você pode calcular sem eles."
              action={{ label: 'Tentar de novo', onPress: refetch }}
            />
          )}
          {items.length > 1 && (
            <ItemField
              items={items}
              value={item}
              onChange={(value) =>
                navigation.setParams({ itemNumber: value?.number.toString() })
              }
            />
          )}
          <CostFields form={form} item={item} />
          <RateFields form={form} />
        </Column>
        <Column grow={isWide}>
          {isWide && <Card>{summary}</Card>}
          {input && price ? (
            <PriceDetails
              input={input}
              price={price}
              tender={tender}
              item={item}
            />
          ) : (
            <Notice message="Preencha o custo e a quantidade para ver o preço, o lucro e o menor lance sem prejuízo." />
          )}
          <ReferenceComparison
            unitPrice={price?.unitPrice}
            tender={tender}
            item={item}
          />
          <ListCard>
            <SwitchRow
              title="Quatro casas decimais"
              description="No preço unitário, se o portal aceitar"
              value={hasFourPlaces}
              onChange={setHasFourPlaces}
            />
          </ListCard>
        </Column>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  panels: { gap: 12 },
  widePanels: { flexDirection: 'row', gap: 24 },
});
