import { formatCnpj } from '@tender-finder/domain/companies';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useAppNavigation } from '../../platform/navigation';
import { CheckRow, ListCard, ListRow, Sheet } from '../../ui';
import { useCompanies } from './company-context';

export const CompanySheet = observer(function CompanySheet({
  onClose,
}: {
  onClose: () => void;
}) {
  const store = useCompanies();
  const navigation = useAppNavigation();

  function selectCompany(companyId: string): void {
    onClose();
    store.selectCompany(companyId);
  }

  function addCompany(): void {
    onClose();
    navigation.navigate('CompanySetup');
  }

  return (
    <Sheet title="Suas empresas" onClose={onClose}>
      <ListCard>
        {store.companies.map(({ id, legalName, cnpj }) => (
          <CheckRow
            key={id}
            role="radio"
            title={legalName}
            description={formatCnpj(cnpj)}
            value={id === store.current?.id}
            onChange={() => selectCompany(id)}
          />
        ))}
        <ListRow
          icon={Plus}
          color="primary"
          title="Adicionar empresa"
          onPress={addCompany}
        />
      </ListCard>
    </Sheet>
  );
});
