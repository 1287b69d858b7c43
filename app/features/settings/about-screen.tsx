import { PRODUCT_NAME, SOURCE_DISCLAIMER } from '@tender-finder/domain/text';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import {
  Card,
  Icon,
  ListCard,
  ListRow,
  Logo,
  Row,
  Screen,
  Section,
  Text,
  useOpenUrl,
} from '../../ui';
import { LegalLinks } from '../accounts';

const LINKS_BY_SECTION = {
  'Fontes dos dados': [
    {
      title: 'PNCP',
      description: 'Licitações, itens, editais e resultados',
      url: 'https://pncp.gov.br',
    },
    {
      title: 'Compras.gov.br',
      description: 'Dados abertos de preços homologados e catálogo',
      url: 'https://www.gov.br/compras',
    },
    {
      title: 'IBGE',
      description: 'Lista de municípios',
      url: 'https://www.ibge.gov.br',
    },
  ],
  Créditos: [
    {
      title: 'Mapa do Brasil',
      description:
        'SVG Maps, de Victor Cazanave, a partir do MapSVG, com cores alteradas. Licença CC BY 4.0',
      url: 'https://creativecommons.org/licenses/by/4.0/deed.pt-br',
    },
    {
      title: 'Ícones',
      description: 'Lucide. Licença ISC',
      url: 'https://lucide.dev/license',
    },
    {
      title: 'Fonte Inter',
      description: 'The Inter Project Authors. SIL Open Font License 1.1',
      url: 'https://openfontlicense.org',
    },
  ],
};

export function AboutScreen(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Screen title="Sobre">
      <Card>
        <Row gap={12}>
          <Logo size={40} />
          <Text variant="title">{PRODUCT_NAME}</Text>
        </Row>
        <Text>{SOURCE_DISCLAIMER}</Text>
        <Text color="muted">
          As informações podem chegar com atraso ou com erros da fonte. Antes de
          enviar uma proposta, confira o edital: é ele que vale.
        </Text>
      </Card>
      {Object.entries(LINKS_BY_SECTION).map(([title, links]) => (
        <Section key={title} title={title}>
          <ListCard>
            {links.map(({ url, ...content }) => (
              <ListRow
                key={url}
                {...content}
                trailing={<Icon source={ExternalLink} size={18} />}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <LegalLinks />
    </Screen>
  );
}
