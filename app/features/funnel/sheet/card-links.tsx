import type { Card } from '@tender-finder/domain/funnel';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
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
        icon={ListChecks}
        title="Checklist de habilitação"
        onPress={() => navigation.navigate('Checklist', { controlNumber })}
      />
    </ListCard>
  );
}
