import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';
import { COMPANY_PARAMETER } from '@tender-finder/domain/notifications';
import { useEffect, useEffectEvent } from 'react';
import { DISCARD_CONFIRMATION, useConfirm, useToast } from '../../ui';
import type { CompaniesStore } from './companies-store';
import { useCompanies } from './company-context';

type LinkParamList = Record<
  string,
  { [COMPANY_PARAMETER]?: string } | undefined
>;

async function hasCompany(
  companies: CompaniesStore,
  companyId: string,
): Promise<boolean> {
  const isListed = (): boolean =>
    companies.companies.some(({ id }) => id === companyId);
  // The user may have joined the company on another device.
  if (!isListed()) await companies.refresh();
  return isListed();
}

/** Switches to the company that the screen's link names, then drops it from the route. */
export function useLinkedCompany(): { isSwitching: boolean } {
  const companies = useCompanies();
  const confirm = useConfirm();
  const { preventedRoutes } = usePreventRemoveContext();
  const showToast = useToast();
  const navigation = useNavigation<NavigationProp<LinkParamList>>();
  const companyId =
    useRoute<RouteProp<LinkParamList>>().params?.[COMPANY_PARAMETER];

  const followLink = useEffectEvent(async (linkedId: string) => {
    // Switching remounts every screen of the stack, open forms included.
    const dropsUnsavedInput =
      linkedId !== companies.current?.id &&
      Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
    if (!(await hasCompany(companies, linkedId))) {
      showToast('Este link é de uma empresa à qual você não tem acesso.');
    } else if (dropsUnsavedInput && !(await confirm(DISCARD_CONFIRMATION))) {
      navigation.goBack();
      return;
    } else {
      companies.selectCompany(linkedId);
    }
    navigation.setParams({ [COMPANY_PARAMETER]: undefined });
  });

  useEffect(() => {
    if (companyId) void followLink(companyId);
  }, [companyId]);
  return { isSwitching: Boolean(companyId) };
}
