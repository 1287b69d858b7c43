import { companyEntity } from '@tender-finder/domain/companies';
import { pickChangedFields } from '@tender-finder/domain/sync';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import {
  Button,
  Card,
  Column,
  Notice,
  Screen,
  Text,
  useDiscardGuard,
  useToast,
} from '../../ui';
import { useCompany } from './company-context';
import { useProfileForm } from './profile-form';
import { PROFILE_SECTIONS } from './profile-sections';

export function CompanyProfileScreen({
  navigation,
}: ScreenProps<'CompanyProfile'>): ReactElement {
  const { company, replica } = useCompany();
  const showToast = useToast();
  const [initialProfile] = useState(company);
  const form = useProfileForm(initialProfile, (profile) => {
    replica.updateRow(
      companyEntity,
      company.id,
      pickChangedFields(profile, initialProfile),
    );
    if (!replica.isParked(company.id)) showToast('Perfil salvo');
    allowLeaving();
    navigation.goBack();
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title="Perfil da empresa"
      footer={
        <>
          <Notice tone="danger" message={form.submitError} />
          <Button label="Salvar" onPress={form.submit} />
        </>
      }
    >
      {PROFILE_SECTIONS.map(({ title, description, Fields }) => (
        <Card key={title} style={{ gap: 16 }}>
          <Column gap={2}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {description}
            </Text>
          </Column>
          <Fields form={form} />
        </Card>
      ))}
    </Screen>
  );
}
