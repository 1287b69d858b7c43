import { formatDate } from '@tender-finder/domain/time';
import {
  DOCUMENT_TYPE_NAMES,
  documentEntity,
  getDocumentStatus,
  isValidOn,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  Screen,
  Tag,
  Text,
  useActionRunner,
  useConfirm,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';
import {
  describeFile,
  describeStatus,
  RESTRICTION_WARNINGS,
} from './describe-document';
import { FileActions } from './file-actions';
import { IssuerLinks } from './issuer-links';
import { MissingDocumentScreen } from './missing-document-screen';
import { UploadErrorNotice } from './upload-error-notice';
import { useStatusDates } from './use-status-dates';

function DocumentFacts({
  document,
}: {
  document: VaultDocument;
}): ReactElement {
  const { type, issuer, issuedAt, expiresAt } = document;
  const facts = {
    Tipo: DOCUMENT_TYPE_NAMES[type],
    Emissor: issuer || 'Não informado',
    Emissão: formatDate(issuedAt),
    Validade: expiresAt ? formatDate(expiresAt) : 'Não vence',
    Arquivo: describeFile(document),
  };
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) => (
        <Row key={label} gap={16} align="flex-start">
          <Text color="muted">{label}</Text>
          <Text align="right" selectable style={{ flex: 1 }}>
            {value}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export const DocumentScreen = observer(function DocumentScreen({
  navigation,
  route,
}: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { replica } = useCompany();
  const { today, lastClosingDate } = useStatusDates();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const showToast = useToast();
  const document = replica.findRow(documentEntity, documentId);
  if (!document) return <MissingDocumentScreen />;

  const status = getDocumentStatus(document, today, lastClosingDate);
  const deleteDocument = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Excluir documento?',
      message: `“${document.title}” e o seu arquivo serão apagados para toda a equipe.`,
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replica.deleteRow(documentEntity, documentId);
    navigation.goBack();
    showToast('Documento excluído');
  };

  return (
    <Screen
      title="Documento"
      actions={
        <>
          <IconButton
            icon={Pencil}
            label="Editar documento"
            onPress={() => navigation.navigate('DocumentForm', { documentId })}
          />
          <IconButton
            icon={Trash}
            label="Excluir documento"
            onPress={() => runAction(deleteDocument)}
          />
        </>
      }
      footer={
        <Button
          label={document.expiresAt ? 'Renovar' : 'Trocar arquivo'}
          icon={RefreshCw}
          onPress={() =>
            navigation.navigate('DocumentForm', { documentId, mode: 'renew' })
          }
        />
      }
    >
      <Card style={{ gap: 12 }}>
        <Row justify="space-between" wrap>
          <Text variant="title">{document.title}</Text>
          <Tag {...describeStatus(document, status, today)} />
        </Row>
        {document.restriction && (
          <Notice
            tone="danger"
            message={RESTRICTION_WARNINGS[document.restriction]}
          />
        )}
        {status === 'expiring' && !isValidOn(document, lastClosingDate) && (
          <Notice
            tone="warning"
            message={`Vence antes de ${formatDate(lastClosingDate)}, quando encerra uma licitação que você acompanha.`}
          />
        )}
        {document.isPending && <UploadErrorNotice />}
        <FileActions document={document} />
      </Card>
      <DocumentFacts document={document} />
      <IssuerLinks type={document.type} />
    </Screen>
  );
});
