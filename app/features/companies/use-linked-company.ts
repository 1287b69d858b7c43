import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { COMPANY_PARAMETER } from '@tender-finder/domain/notifications';
import { useEffect } from 'react';
import { useToast } from '../../ui';
import type { CompaniesStore } from './companies-store';
import { useCompanies } from './company-context';

type LinkParamList = Record<
  string,
  { [COMPANY_PARAMETER]?: string } | undefined
>;

/** Returns false when the user has no such company. */
async function selectLinkedCompany(
  companies: CompaniesStore,
  companyId: string,
): Promise<boolean> {
  const isListed = (): boolean =>
    companies.companies.some(({ id }) => id === companyId);
  // The user may have joined the company on another device.
  if (!isListed()) await companies.refresh();
  if (!isListed()) return false;
  companies.selectCompany(companyId);
  return true;
}

/** Switches to the company that the screen's link names, then drops it from the route. */
export function useLinkedCompany(): { isSwitching: boolean } {
  const companies = useCompanies();
  const showToast = useToast();
  const navigation = useNavigation<NavigationProp<LinkParamList>>();
  const companyId =
    useRoute<RouteProp<LinkParamList>>().params?.[COMPANY_PARAMETER];

  useEffect(() => {
    if (!companyId) return;
    void selectLinkedCompany(companies, companyId).then((isSelected) => {
      if (!isSelected)
        showToast('Este link é de uma empresa à qual você não tem acesso.');
      navigation.setParams({ [COMPANY_PARAMETER]: undefined });
    });
  }, [companies, companyId, navigation, showToast]);
  return { isSwitching: Boolean(companyId) };
}
