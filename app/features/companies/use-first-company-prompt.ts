import { when } from 'mobx';
import { useEffect } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { useCompanies } from './company-context';

/** Opens the setup wizard, once per launch, for an account that has no company. */
export function useFirstCompanyPrompt(): void {
  const companies = useCompanies();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      when(
        () => companies.isLoaded,
        () => {
          // A link, such as an invitation's, takes precedence.
          const isAtHome = navigation.getState().routes.length === 1;
          if (!companies.current && isAtHome)
            navigation.navigate('CompanySetup');
        },
      ),
    [companies, navigation],
  );
}
