import {
  formatCount,
  formatNumber,
  formatUnitPrice,
} from '@tender-finder/domain/numbers';
import {
  type FileProblem,
  type ImportStep,
  planImport,
  productEntity,
} from '@tender-finder/domain/products';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Notice,
  PAGE_PADDING,
  SegmentedControl,
  Tag,
  Text,
} from '../../../ui';
import { useCompany } from '../../companies';
import { ProductRow } from '../product-row';
import type { FileReading } from './use-product-import';

const ACTION_NOUNS = [
  ['create', 'novo', 'novos'],
  ['update', 'alterado', 'alterados'],
  ['keep', 'sem mudança', 'sem mudança'],
] as const;

function describeSteps(steps: ImportStep[]): string {
  const counts = ACTION_NOUNS.flatMap(([action, singular, plural]) => {
    const count = steps.filter((step) => step.action === action).length;
    return count > 0 ? formatCount(count, singular, plural) : [];
  });
  return counts.join(' · ') || 'Nenhum produto lido';
}

function StepTag({ step }: { step: ImportStep }): ReactElement | null {
  if (step.action === 'keep') return null;
  if (step.action === 'create') return <Tag label="novo" tone="success" />;
  const { unitCost } = step.saved;
  const label =
    unitCost === step.fields.unitCost
      ? 'alterado'
      : `era ${formatUnitPrice(unitCost)}`;
  return <Tag label={label} tone="warning" />;
}

function renderRow({ item }: { item: ImportStep | FileProblem }): ReactElement {
  return 'message' in item ? (
    <View style={styles.problem}>
      <Notice tone="warning" message={item.message} />
    </View>
  ) : (
    <ProductRow product={item.fields}>
      <StepTag step={item} />
    </ProductRow>
  );
}

export const ImportPreview = observer(function ImportPreview({
  reading: { fileName, items, problems },
}: {
  reading: FileReading;
}) {
  const products = useCompany().replica.listRows(productEntity);
  const steps = useMemo(() => planImport(items, products), [items, products]);
  const [chosenSection, setSection] = useState('products');
  const hasBothSections = items.length > 0 && problems.length > 0;
  const onlySection = items.length > 0 ? 'products' : 'problems';
  const section = hasBothSections ? chosenSection : onlySection;
  return (
    <FlashList<ImportStep | FileProblem>
      data={section === 'products' ? steps : problems}
      renderItem={renderRow}
      getItemType={() => section}
      ListHeaderComponent={
        <Column style={styles.header}>
          <Column gap={2}>
            <Text variant="strong">{fileName}</Text>
            <Text color="muted">{describeSteps(steps)}</Text>
          </Column>
          {hasBothSections && (
            <>
              <Notice
                tone="warning"
                message="Há problemas na planilha. As linhas indicadas ficam de fora, e as outras podem ser salvas."
              />
              <SegmentedControl
                options={[
                  {
                    value: 'products',
                    label: `Produtos (${formatNumber(items.length)})`,
                  },
                  {
                    value: 'problems',
                    label: `Problemas (${formatNumber(problems.length)})`,
                  },
                ]}
                value={section}
                onChange={setSection}
              />
            </>
          )}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
  problem: { paddingBottom: 8 },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
