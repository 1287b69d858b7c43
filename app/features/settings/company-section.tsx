import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { ListCard, ListRow, Section } from '../../ui';
import { SubscriptionRow } from '../billing';
import { CompanySheet, useCompanies } from '../companies';

export const CompanySection = observer(function CompanySection() {
  const navigation = useAppNavigation();
  const company = useCompanies().current;
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <Section title="Empresa">
      <ListCard>
        <ListRow
          icon={ArrowLeftRight}
          title="Trocar de empresa"
          description={company?.legalName}
          onPress={() => setIsSwitching(true)}
        />
        <ListRow
          icon={Users}
          title="Membros"
          onPress={() => navigation.navigate('Team')}
        />
        <SubscriptionRow />
      </ListCard>
      {isSwitching && <CompanySheet onClose={() => setIsSwitching(false)} />}
    </Section>
  );
});
