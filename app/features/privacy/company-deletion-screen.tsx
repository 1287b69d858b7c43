import { accountProblems } from '@tender-finder/domain/accounts';
import {
  deleteCompanyEndpoint,
  MAX_ERASURE_DAYS,
} from '@tender-finder/domain/privacy';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api/use-api';
import { navigateToTab, useAppNavigation } from '../../platform/navigation';
import {
  Button,
  ListCard,
  Notice,
  Screen,
  Text,
  useConfirm,
  useSchemaForm,
  useToast,
} from '../../ui';
import { ACCOUNT_FORM_MAX_WIDTH, PasswordField } from '../accounts';
import { useCompany } from '../companies';
import { useSync } from '../sync';
import { BillingWarning } from './billing-warning';
import { ExportRow } from './export-row';

export function CompanyDeletionScreen(): ReactElement {
  const { company } = useCompany();
  const api = useApi();
  const sync = useSync();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: deleteCompanyEndpoint.body,
    defaultValues: { password: '' },
    fieldProblems: { password: accountProblems.wrongPassword },
    async onSubmit(body) {
      const isConfirmed = await confirm({
        title: `Excluir ${company.legalName}?`,
        message: 'Não é possível desfazer.',
        confirmLabel: 'Excluir',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.call(deleteCompanyEndpoint, {
        params: { companyId: company.id },
        body,
      });
      navigateToTab(navigation, 'More');
      // The refused exchange erases the local copy.
      await sync.syncNow(company.id);
      showToast('Empresa excluída');
    },
  });

  return (
    <Screen title="Excluir empresa" maxWidth={ACCOUNT_FORM_MAX_WIDTH}>
      <Text variant="title">{company.legalName}</Text>
      <Text>
        Toda a equipe perde o acesso na hora. O funil, o cofre, os alertas e a
        agenda são apagados em até {MAX_ERASURE_DAYS} dias. Sua conta e as
        outras empresas continuam.
      </Text>
      <BillingWarning />
      <ListCard>
        <ExportRow />
      </ListCard>
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <Notice tone="danger" message={form.submitError} />
      <Button
        label="Excluir empresa"
        variant="danger"
        onPress={form.submit}
        isLoading={form.formState.isSubmitting}
      />
    </Screen>
  );
}
