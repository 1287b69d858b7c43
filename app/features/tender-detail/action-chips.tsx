import type { TenderDetail } from '@tender-finder/domain/tenders';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Chip, Row, useOpenUrl } from '../../ui';

export function ActionChips({
  tender,
}: {
  tender: TenderDetail;
}): ReactElement {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const { controlNumber, sourceUrl, originUrl } = tender;
  return (
    <Row wrap>
      <Chip
        label="Concorrentes"
        onPress={() => navigation.navigate('Competitors', { controlNumber })}
      />
      <Chip
        label="Checklist"
        onPress={() => navigation.navigate('Checklist', { controlNumber })}
      />
      <Chip
        label="Calculadora"
        onPress={() => navigation.navigate('Calculator', { controlNumber })}
      />
      <Chip
        label="Declarações"
        onPress={() => navigation.navigate('Declarations', { controlNumber })}
      />
      <Chip
        label="Abrir no PNCP"
        trailingIcon={ExternalLink}
        onPress={() => openUrl(sourceUrl)}
      />
      {originUrl ? (
        <Chip
          label="Portal da disputa"
          trailingIcon={ExternalLink}
          onPress={() => openUrl(originUrl)}
        />
      ) : null}
    </Row>
  );
}
