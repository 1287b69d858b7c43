import { formatCount } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation';
import { Button, Notice, Screen, useToast } from '../../../ui';
import { PaidGate } from '../../billing';
import { ImportInstructions } from './import-instructions';
import { ImportPreview } from './import-preview';
import { useProductImport } from './use-product-import';

const TITLE = 'Importar planilha';

export function ImportScreen({
  navigation,
}: ScreenProps<'ProductImport'>): ReactElement {
  const showToast = useToast();
  const { reading, chooseFile, saveItems, isReading, isSaving, errorMessage } =
    useProductImport();
  const items = reading?.items ?? [];

  function closeScreen(): void {
    navigation.popTo('Products');
    showToast(formatCount(items.length, 'produto salvo', 'produtos salvos'));
  }

  return (
    <PaidGate feature="bids" screenTitle={TITLE}>
      <Screen
        title={TITLE}
        isScrollable={!reading}
        footer={
          <>
            <Notice tone="danger" message={errorMessage} />
            {items.length > 0 && (
              <Button
                label={`Salvar ${formatCount(items.length, 'produto', 'produtos')}`}
                isLoading={isSaving}
                isDisabled={isReading}
                onPress={() => saveItems(items, closeScreen)}
              />
            )}
            <Button
              variant={items.length > 0 ? 'text' : 'primary'}
              label={reading ? 'Escolher outro arquivo' : 'Escolher arquivo'}
              isLoading={isReading}
              isDisabled={isSaving}
              onPress={chooseFile}
            />
          </>
        }
      >
        {reading ? <ImportPreview reading={reading} /> : <ImportInstructions />}
      </Screen>
    </PaidGate>
  );
}
