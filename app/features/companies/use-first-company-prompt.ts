import type { NavigationState } from '@react-navigation/native';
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
          // The container has no state before a link or a first navigation.
          const state = navigation.getState() as NavigationState | undefined;
          // A link, such as an invitation's, takes precedence.
          const isAtHome = !state || state.routes.length === 1;
          if (!companies.current && isAtHome)
            navigation.navigate('CompanySetup');
        },
      ),
    [companies, navigation],
  );
}
