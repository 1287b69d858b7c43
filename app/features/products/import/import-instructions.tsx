import { formatNumber } from '@tender-finder/domain/numbers';
import {
  downloadProductTemplateEndpoint,
  MAX_PRODUCT_COUNT,
} from '@tender-finder/domain/products';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import {
  Button,
  ListCard,
  ListRow,
  Section,
  Text,
  useActionRunner,
} from '../../../ui';
import { useSpreadsheetDownload } from '../../exports';

export function ImportInstructions(): ReactElement {
  const runAction = useActionRunner();
  const { download, isDownloading } = useSpreadsheetDownload(
    downloadProductTemplateEndpoint,
    'Modelo de produtos',
  );
  return (
    <>
      <Text color="muted">
        Use a planilha que você já tem, em XLSX ou CSV, com até{' '}
        {formatNumber(MAX_PRODUCT_COUNT)} produtos. Você confere tudo antes de
        salvar, e importar de novo atualiza os custos.
      </Text>
      <Section title="Colunas, em qualquer ordem">
        <ListCard>
          <ListRow title="Produto" description="Detergente neutro 500 ml" />
          <ListRow title="Unidade" description="UN, KG, caixa com 12" />
          <ListRow title="Custo" description="1,85 ou R$ 1.234,56" />
          <ListRow title="Marca e Código" description="Opcionais" />
        </ListCard>
      </Section>
      <Button
        variant="secondary"
        icon={FileDown}
        label="Baixar modelo"
        isLoading={isDownloading}
        onPress={() => runAction(() => download({}))}
      />
    </>
  );
}
