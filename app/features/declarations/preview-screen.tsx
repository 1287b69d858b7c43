import {
  buildDeclarations,
  canUnifyDeclarations,
  legalDetailsEntity,
  listDeclarationTemplates,
  listMissingDetails,
  renderDeclarations,
} from '@tender-finder/domain/declarations';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { useNow } from '../../platform/use-now';
import {
  Button,
  EmptyState,
  ErrorState,
  ListCard,
  Notice,
  Screen,
  Skeleton,
  SwitchRow,
} from '../../ui';
import { PaidGate } from '../billing';
import { useCompany } from '../companies';
import { useTender } from '../tenders';
import { DeclarationPage } from './declaration-page';
import { LegalDetailsForm } from './legal-details-form';
import { PrintActions } from './print-actions';

const TITLE = 'Prévia';

const Preview = observer(function Preview({
  navigation,
  route: { params = {} },
}: ScreenProps<'DeclarationPreview'>) {
  const { controlNumber, templateIds = '' } = params;
  const { company, replica } = useCompany();
  const date = toBrasiliaDate(useNow());
  const { data: tender, error, refetch } = useTender(controlNumber);
  const [isUnified, setIsUnified] = useState(false);
  const details = replica.getSingleton(legalDetailsEntity);
  const templates = listDeclarationTemplates(
    company.size,
    details.employsApprentices,
  ).filter(({ id }) => templateIds.split(',').includes(id));
  const signers = templates.map(({ signer }) => signer);

  if (templates.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={FilePenLine}
          title="Nenhuma declaração marcada"
          message="Leia e confirme o que a empresa vai declarar."
          action={{
            label: 'Escolher declarações',
            onPress: () => navigation.popTo('Declarations', { controlNumber }),
          }}
        />
      </Screen>
    );
  }
  if (listMissingDetails(details, signers).length > 0)
    return <LegalDetailsForm details={details} signers={signers} />;
  if (controlNumber && !tender) {
    return (
      <Screen title={TITLE}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  const declarations = buildDeclarations(
    { company, details, tender, date },
    templates,
    { isUnified },
  );
  return (
    <Screen
      title={TITLE}
      actions={
        <Button
          variant="text"
          label="Editar dados"
          onPress={() => navigation.navigate('LegalDetails')}
        />
      }
      footer={
        <PrintActions printable={renderDeclarations(declarations, tender)} />
      }
    >
      <Notice message="Confira antes de assinar. Se o edital trouxer um modelo próprio, vale o do edital." />
      {canUnifyDeclarations(templates) && (
        <ListCard>
          <SwitchRow
            title="Juntar em uma só declaração"
            description="O representante assina uma vez"
            value={isUnified}
            onChange={setIsUnified}
          />
        </ListCard>
      )}
      {declarations.map((declaration) => (
        <DeclarationPage key={declaration.title} declaration={declaration} />
      ))}
    </Screen>
  );
});

export function PreviewScreen(
  props: ScreenProps<'DeclarationPreview'>,
): ReactElement {
  return (
    <PaidGate feature="declarations" screenTitle={TITLE}>
      <Preview {...props} />
    </PaidGate>
  );
}
