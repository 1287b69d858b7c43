import { accountProblems } from '@tender-finder/domain/accounts';
import {
  ACCESS_RECORD_RETENTION_MONTHS,
  type AffectedCompany,
  deleteAccountEndpoint,
  MAX_ERASURE_DAYS,
  previewAccountDeletionEndpoint,
  privacyProblems,
} from '@tender-finder/domain/privacy';
import type { ReactElement } from 'react';
import { isProblem } from '../../platform/api/errors';
import { useApi, useApiQuery } from '../../platform/api/use-api';
import {
  Button,
  ListCard,
  Notice,
  QueryContent,
  Screen,
  Section,
  Text,
  useConfirm,
  useSchemaForm,
  useToast,
} from '../../ui';
import {
  ACCOUNT_FORM_MAX_WIDTH,
  PasswordField,
  useSession,
  useUser,
} from '../accounts';
import { useSync } from '../sync';
import {
  accountDeletionFormSchema,
  type AccountDeletionOutput,
} from './account-deletion-form';
import { BillingWarning } from './billing-warning';
import { CompanyOutcomeCard } from './company-outcome-card';
import { ExportRow } from './export-row';

interface DeletionFormProps {
  companies: AffectedCompany[];
  onCompaniesChanged: () => void;
}

function DeletionForm({
  companies,
  onCompaniesChanged,
}: DeletionFormProps): ReactElement {
  const api = useApi();
  const session = useSession();
  const user = useUser();
  const sync = useSync();
  const confirm = useConfirm();
  const showToast = useToast();

  async function deleteAccount(body: AccountDeletionOutput): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Excluir sua conta?',
      message: 'Não é possível desfazer.',
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      // Queued edits belong to the teams that stay.
      if (sync.queuedCount > 0) await sync.syncNow();
      await api.call(deleteAccountEndpoint, { body });
    } catch (error) {
      if (!isProblem(error, privacyProblems.companyChoiceRequired)) throw error;
      showToast(privacyProblems.companyChoiceRequired.message);
      onCompaniesChanged();
      return;
    }
    sync.stop();
    showToast('Sua conta foi excluída');
    await session.signOut(user.id);
  }

  const form = useSchemaForm({
    schema: accountDeletionFormSchema,
    defaultValues: {
      password: '',
      choiceByCompanyId: Object.fromEntries(
        companies
          .filter(({ outcome }) => outcome === 'needs_choice')
          .map(({ id }) => [id, '']),
      ),
    },
    fieldProblems: { password: accountProblems.wrongPassword },
    onSubmit: deleteAccount,
  });

  return (
    <>
      {companies.length > 0 && (
        <Section title="Suas empresas">
          {companies.map((company) => (
            <CompanyOutcomeCard
              key={company.id}
              company={company}
              control={form.control}
            />
          ))}
        </Section>
      )}
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <Notice
        tone="danger"
        message={
          form.formState.errors.choiceByCompanyId
            ? 'Falta escolher o destino de uma empresa.'
            : form.submitError
        }
      />
      <Button
        label="Excluir minha conta"
        variant="danger"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
    </>
  );
}

export function AccountDeletionScreen(): ReactElement {
  const { email } = useUser();
  const query = useApiQuery(previewAccountDeletionEndpoint, {}, { gcTime: 0 });
  return (
    <Screen title="Excluir conta" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      <Text>
        O acesso de {email} termina na hora, em todos os aparelhos. Os dados e
        os arquivos são apagados em até {MAX_ERASURE_DAYS} dias. Por lei, os
        registros de acesso ficam guardados por {ACCESS_RECORD_RETENTION_MONTHS}{' '}
        meses.
      </Text>
      <BillingWarning />
      <ListCard>
        <ExportRow />
      </ListCard>
      <QueryContent query={query}>
        {({ items }) => (
          // Choices made about a team that has since changed are asked again.
          <DeletionForm
            key={JSON.stringify(items)}
            companies={items}
            onCompaniesChanged={() => void query.refetch()}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
