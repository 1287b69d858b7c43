import { legalDetailsEntity } from '@tender-finder/domain/declarations';
import { observer } from 'mobx-react-lite';
import type { ScreenProps } from '../../platform/navigation';
import { useCompany } from '../companies';
import { LegalDetailsForm } from './legal-details-form';

export const LegalDetailsScreen = observer(function LegalDetailsScreen({
  navigation,
}: ScreenProps<'LegalDetails'>) {
  const { replica } = useCompany();
  return (
    <LegalDetailsForm
      details={replica.getSingleton(legalDetailsEntity)}
      signers={['representative']}
      onSaved={() => navigation.goBack()}
    />
  );
});
