import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { useHardwareBack } from '../../platform/use-hardware-back';
import {
  Button,
  Column,
  createStyles,
  Notice,
  Row,
  Screen,
  Text,
  useDiscardGuard,
} from '../../ui';
import { useCompanies } from './company-context';
import { useProfileForm } from './profile-form';
import { PROFILE_SECTIONS } from './profile-sections';

export function CompanySetupScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const companies = useCompanies();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useProfileForm(undefined, async (profile) => {
    await companies.createCompany(profile);
    allowLeaving();
    navigation.goBack();
  });
  const allowLeaving = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );

  // Until the final submit, react-hook-form does not recheck a corrected field.
  const { watch, getFieldState, trigger } = form;
  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      if (name && getFieldState(name).invalid) void trigger(name);
    });
    return () => subscription.unsubscribe();
  }, [watch, getFieldState, trigger]);

  const { title, description, fieldNames, Fields } =
    PROFILE_SECTIONS[stepIndex] ?? PROFILE_SECTIONS[0];
  const isLastStep = stepIndex === PROFILE_SECTIONS.length - 1;
  const goToPreviousStep =
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(goToPreviousStep);

  async function goToNextStep(): Promise<void> {
    if (await trigger(fieldNames, { shouldFocus: true }))
      setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      title="Cadastro da empresa"
      maxWidth={560}
      onBack={goToPreviousStep}
      footer={
        <>
          <Notice tone="danger" message={form.submitError} />
          {isLastStep ? (
            <Button
              label="Salvar empresa"
              onPress={form.submit}
              isLoading={form.formState.isSubmitting}
            />
          ) : (
            <Button label="Continuar" onPress={() => void goToNextStep()} />
          )}
        </>
      }
    >
      <Row gap={6}>
        {PROFILE_SECTIONS.map((section, index) => (
          <View
            key={section.title}
            style={[styles.step, index <= stepIndex && styles.reachedStep]}
          />
        ))}
      </Row>
      <Column gap={4}>
        <Text variant="caption" color="muted">
          Passo {stepIndex + 1} de {PROFILE_SECTIONS.length}
        </Text>
        <Text variant="display" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{description}</Text>
      </Column>
      <Fields form={form} />
      {stepIndex === 0 && (
        <Button
          label="Recebi um convite de uma empresa"
          variant="text"
          onPress={() => navigation.replace('Invitations')}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
