import Building2 from 'lucide-react-native/icons/building-2';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { EmptyState, ErrorState, Screen, Skeleton } from '../../ui';
import { useSync } from '../sync';
import {
  type CurrentCompany,
  CurrentCompanyContext,
  useCompanies,
} from './company-context';
import { CompanySwitcher } from './company-switcher';
import { useLinkedCompany } from './use-linked-company';

function CurrentCompanyProvider({
  company,
  replica,
  children,
}: CurrentCompany & { children: ReactNode }): ReactElement {
  const value = useMemo(() => ({ company, replica }), [company, replica]);
  return (
    <CurrentCompanyContext value={value}>{children}</CurrentCompanyContext>
  );
}

const MissingCompany = observer(function MissingCompany() {
  const companies = useCompanies();
  const sync = useSync();
  const navigation = useAppNavigation();

  if (companies.isLoaded && !companies.current) {
    return (
      <EmptyState
        icon={Building2}
        title="Cadastre sua empresa"
        message="Conte o que você vende e onde atende para ver as licitações certas."
        action={{
          label: 'Cadastrar empresa',
          onPress: () => navigation.navigate('CompanySetup'),
        }}
      />
    );
  }
  const error = companies.current
    ? sync.getError(companies.current.id)
    : companies.error;
  if (!error) return <Skeleton />;
  return (
    <ErrorState
      error={error}
      onRetry={() => void Promise.all([companies.refresh(), sync.syncNow()])}
    />
  );
});

interface CompanyGateProps {
  title: string;
  isTab?: boolean;
  children: ReactNode;
}

/** Shows a screen once the current company's data is on the device. Switching remounts it. */
export const CompanyGate = observer(function CompanyGate({
  title,
  isTab,
  children,
}: CompanyGateProps) {
  const company = useCompanies().current;
  const sync = useSync();
  const replica = company && sync.findReplica(company.id);
  const { isSwitching } = useLinkedCompany();

  if (isSwitching || !company || !replica?.isLoaded) {
    return (
      <Screen title={title} overline={isTab && <CompanySwitcher />}>
        <MissingCompany />
      </Screen>
    );
  }
  return (
    <CurrentCompanyProvider
      key={company.id}
      company={company}
      replica={replica}
    >
      {children}
    </CurrentCompanyProvider>
  );
});
