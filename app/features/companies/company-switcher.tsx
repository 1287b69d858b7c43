import { formatCnpj } from '@tender-finder/domain/companies';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import {
  CheckRow,
  Icon,
  ListCard,
  ListRow,
  MIN_TARGET_SIZE,
  RADIUS,
  Sheet,
  Text,
  Touchable,
} from '../../ui';
import { useCompanies } from './company-context';

/** The `overline` of every tab's header. */
export const CompanySwitcher = observer(function CompanySwitcher() {
  const store = useCompanies();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const companyName = store.current?.legalName ?? 'Nenhuma empresa';

  function selectCompany(companyId: string): void {
    setIsOpen(false);
    store.selectCompany(companyId);
  }

  function addCompany(): void {
    setIsOpen(false);
    navigation.navigate('CompanySetup');
  }

  return (
    <>
      <Touchable
        aria-label={`Trocar de empresa: ${companyName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="caption" color="muted" numberOfLines={1}>
          {companyName}
        </Text>
        <Icon source={ChevronDown} size={14} />
      </Touchable>
      {isOpen && (
        <Sheet title="Suas empresas" onClose={() => setIsOpen(false)}>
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
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginBottom: -10,
    borderRadius: RADIUS.tag,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    zIndex: 1,
  },
});
