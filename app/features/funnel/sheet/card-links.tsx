import type { Card } from '@tender-finder/domain/funnel';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Calculator from 'lucide-react-native/icons/calculator';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../platform/navigation';
import { ListCard, ListRow } from '../../../ui';

/** The screens that work on the card's tender. */
export function CardLinks({
  card: { controlNumber },
}: {
  card: Card;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={FileText}
        title="Ver licitação"
        onPress={() => navigation.navigate('TenderDetail', { controlNumber })}
      />
      <ListRow
        icon={Table}
        title="Planilha de preços e proposta"
        onPress={() => navigation.navigate('BidSheet', { controlNumber })}
      />
      <ListRow
        icon={ListChecks}
        title="Checklist de habilitação"
        onPress={() => navigation.navigate('Checklist', { controlNumber })}
      />
      <ListRow
        icon={Calculator}
        title="Calcular preço"
        onPress={() => navigation.navigate('Calculator', { controlNumber })}
      />
      <ListRow
        icon={FilePenLine}
        title="Gerar declarações"
        onPress={() => navigation.navigate('Declarations', { controlNumber })}
      />
      <ListRow
        icon={BellPlus}
        title="Criar lembrete"
        onPress={() => navigation.navigate('Reminder', { controlNumber })}
      />
    </ListCard>
  );
}
