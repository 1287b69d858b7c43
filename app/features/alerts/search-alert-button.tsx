import {
  alertCriteriaSchema,
  alertProfileEntity,
  buildSearchAlertCriteria,
  hasProducts,
  hasSameCriteria,
  previewAlertEndpoint,
} from '@tender-finder/domain/alerts';
import type { SearchCriteria, SearchPage } from '@tender-finder/domain/search';
import { useMutation } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import { useApi } from '../../platform/api/use-api';
import { useAppNavigation } from '../../platform/navigation';
import { InlineButton, Row, useActionRunner } from '../../ui';
import { useCompany } from '../companies';
import { useCreateAlert } from './use-create-alert';

interface SearchAlertButtonProps {
  search: SearchCriteria;
  page: SearchPage;
}

export const SearchAlertButton = observer(function SearchAlertButton({
  search,
  page,
}: SearchAlertButtonProps) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { company, replica } = useCompany();
  const createAlert = useCreateAlert();
  const runAction = useActionRunner();
  const criteria = buildSearchAlertCriteria(
    { ...search, q: page.correctedQuery ?? search.q },
    company,
  );
  const creation = useMutation({
    async mutationFn() {
      const preview = await api.call(previewAlertEndpoint, { body: criteria });
      // The search box also reads places and buyers. As a keyword, such text would miss tenders.
      createAlert(criteria, { needsReview: preview.total < page.total });
    },
  });

  if (
    !hasProducts(criteria) ||
    !alertCriteriaSchema.safeParse(criteria).success
  )
    return null;
  const profile = replica
    .listRows(alertProfileEntity)
    .find((row) => hasSameCriteria(row, criteria));
  return (
    <Row>
      {profile ? (
        <InlineButton
          label="Editar o alerta desta busca"
          trailingIcon={BellRing}
          onPress={() =>
            navigation.navigate('AlertProfile', { alertProfileId: profile.id })
          }
        />
      ) : (
        <InlineButton
          label="Criar alerta desta busca"
          trailingIcon={BellPlus}
          onPress={() => {
            if (!creation.isPending) runAction(() => creation.mutateAsync());
          }}
        />
      )}
    </Row>
  );
});
