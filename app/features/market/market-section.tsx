import Landmark from 'lucide-react-native/icons/landmark';
import Tags from 'lucide-react-native/icons/tags';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { ListCard, ListRow, Section } from '../../ui';

export function MarketSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title="Mercado">
      <ListCard>
        <ListRow
          icon={Tags}
          title="Consultar preços"
          description="Quanto o governo já pagou por um produto"
          onPress={() => navigation.navigate('PriceLookup')}
        />
        <ListRow
          icon={Trophy}
          title="Concorrentes"
          description="Quem vence, onde e por quanto"
          onPress={() => navigation.navigate('Competitors')}
        />
        <ListRow
          icon={Landmark}
          title="Maiores compradores"
          description="Os órgãos que mais licitam"
          onPress={() => navigation.navigate('Buyers')}
        />
      </ListCard>
    </Section>
  );
}
