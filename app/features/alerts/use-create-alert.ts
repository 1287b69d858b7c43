import {
  type AlertCriteria,
  alertProfileEntity,
  hasProducts,
  suggestProfileName,
} from '@tender-finder/domain/alerts';
import { useAppNavigation } from '../../platform/navigation';
import { useToast } from '../../ui';
import { useCompany } from '../companies';

/** Returns the function that saves an alert in one tap. It opens the form when the criteria need editing. */
export function useCreateAlert(): (
  criteria: AlertCriteria,
  options?: { needsReview?: boolean },
) => void {
  const navigation = useAppNavigation();
  const { replica } = useCompany();
  const showToast = useToast();

  return (criteria, { needsReview = false } = {}) => {
    const { data: fields } = alertProfileEntity.fieldsSchema.safeParse({
      ...criteria,
      name: suggestProfileName(criteria),
      active: true,
    });
    if (needsReview || !fields || !hasProducts(fields)) {
      navigation.navigate('AlertProfile', {
        criteria: JSON.stringify(criteria),
      });
      return;
    }
    const alertProfileId = replica.createRow(alertProfileEntity, fields);
    if (replica.isParked(alertProfileId)) return;
    showToast(`Alerta criado: ${fields.name}`, {
      label: 'Editar',
      onPress: () => navigation.navigate('AlertProfile', { alertProfileId }),
    });
  };
}
