import type { ChecklistRow, VaultDocument } from '@tender-finder/domain/vault';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppNavigation } from '../../platform/navigation';
import {
  Column,
  Icon,
  ListCard,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../ui';
import { useCompany } from '../companies';
import { describeRow } from './describe-checklist';
import { formatDate } from '@tender-finder/domain/time';

interface ChecklistItemRowProps {
  row: ChecklistRow<VaultDocument>;
  onSwitch: (isRequired: boolean) => void;
}

export function ChecklistItemRow({
  row,
  onSwitch,
}: ChecklistItemRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const [isListOpen, setIsListOpen] = useState(false);
  const { item, documents, isRequired } = row;
  const { text, icon, color } = describeRow(row);

  function openDocument({ id }: VaultDocument): void {
    setIsListOpen(false);
    navigation.navigate('Document', { documentId: id });
  }

  function openRow(): void {
    const type =
      (company.size === 'MEI' && item.meiDocType) || item.requiredDocType;
    if (documents.length > 1) setIsListOpen(true);
    else if (documents[0]) openDocument(documents[0]);
    else navigation.navigate('DocumentForm', { type });
  }

  return (
    <Row gap={0} style={styles.row}>
      <Touchable onPress={openRow} style={styles.content}>
        <Icon source={icon} size={22} color={color} />
        <Column gap={0} grow>
          <Text variant={isRequired ? 'strong' : 'body'}>{item.label}</Text>
          <Text variant="caption" color="muted">
            <Text variant="caption" color={color}>
              {text}
            </Text>
            {documents.length > 1 && ` · ${documents.length} arquivos`}
            {` · ${item.legalBasis.replaceAll(' ', '\u00a0')}`}
          </Text>
        </Column>
      </Touchable>
      <Switch
        aria-label={`Exigir ${item.label}`}
        value={isRequired}
        onValueChange={onSwitch}
      />
      {isListOpen && (
        <Sheet title={item.label} onClose={() => setIsListOpen(false)}>
          <ListCard>
            {documents.map((document) => (
              <ListRow
                key={document.id}
                title={document.title}
                description={
                  document.expiresAt
                    ? `Validade: ${formatDate(document.expiresAt)}`
                    : 'Não vence'
                }
                onPress={() => openDocument(document)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 14 },
  content: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
