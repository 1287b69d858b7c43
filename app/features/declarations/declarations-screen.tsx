import {
  type DeclarationTemplate,
  legalDetailsEntity,
  listDeclarationTemplates,
} from '@tender-finder/domain/declarations';
import { formatCount } from '@tender-finder/domain/numbers';
import { capitalize } from '@tender-finder/domain/text';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../platform/navigation';
import {
  Button,
  Card,
  CheckRow,
  Column,
  Notice,
  Screen,
  Section,
  Text,
} from '../../ui';
import { PaidGate } from '../billing';
import { useCompany } from '../companies';
import { TrackedTenderField } from '../tenders';

const TITLE = 'Declarações';

interface TemplateCardProps {
  template: DeclarationTemplate;
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

function TemplateCard({
  template,
  isConfirmed,
  onChange,
}: TemplateCardProps): ReactElement {
  return (
    <Card isSelected={isConfirmed} style={styles.card}>
      <CheckRow
        title={capitalize(template.subject)}
        description={template.usage}
        value={isConfirmed}
        onChange={onChange}
      />
      <Column gap={6} style={styles.statements}>
        {template.statements.map(({ text }) => (
          <Text key={text} variant="caption">
            A empresa {text}.
          </Text>
        ))}
      </Column>
    </Card>
  );
}

const TemplateChoice = observer(function TemplateChoice({
  navigation,
  route: { params },
}: ScreenProps<'Declarations'>) {
  const { company, replica } = useCompany();
  const { employsApprentices } = replica.getSingleton(legalDetailsEntity);
  const [confirmedIds, setConfirmedIds] = useState<string[]>([]);
  const hasConfirmed = confirmedIds.length > 0;

  function changeTender(controlNumber: string | null): void {
    // What is true of one tender may be false of another.
    if (params?.controlNumber && params.controlNumber !== controlNumber)
      setConfirmedIds([]);
    navigation.setParams({ controlNumber: controlNumber ?? undefined });
  }

  function setConfirmed(templateId: string, isConfirmed: boolean): void {
    const otherIds = confirmedIds.filter((id) => id !== templateId);
    setConfirmedIds(isConfirmed ? [...otherIds, templateId] : otherIds);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={
            hasConfirmed
              ? `Gerar ${formatCount(confirmedIds.length, 'declaração', 'declarações')}`
              : 'Marque o que vai declarar'
          }
          isDisabled={!hasConfirmed}
          onPress={() =>
            navigation.navigate('DeclarationPreview', {
              ...params,
              templateIds: confirmedIds.join(','),
            })
          }
        />
      }
    >
      <TrackedTenderField
        value={params?.controlNumber}
        onChange={changeTender}
      />
      <Notice
        tone="warning"
        message="Marque só o que for verdade: uma declaração falsa pode impedir a empresa de licitar por 3 a 6 anos."
      />
      <Section title="Leia e confirme cada declaração">
        {listDeclarationTemplates(company.size, employsApprentices).map(
          (template) => (
            <TemplateCard
              key={template.id}
              template={template}
              isConfirmed={confirmedIds.includes(template.id)}
              onChange={(isConfirmed) => setConfirmed(template.id, isConfirmed)}
            />
          ),
        )}
      </Section>
    </Screen>
  );
});

export function DeclarationsScreen(
  props: ScreenProps<'Declarations'>,
): ReactElement {
  return (
    <PaidGate feature="declarations" screenTitle={TITLE}>
      <TemplateChoice {...props} />
    </PaidGate>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  statements: { paddingLeft: 48, paddingRight: 14, paddingBottom: 14 },
});
