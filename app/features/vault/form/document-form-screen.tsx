import { pickChangedFields } from '@tender-finder/domain/sync';
import { toBrasiliaDate } from '@tender-finder/domain/time';
import {
  documentEntity,
  type DocumentFields,
  documentTypeSchema,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import { type ReactElement, useState } from 'react';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../platform/navigation';
import { usePlatform } from '../../../platform/platform';
import { useNow } from '../../../platform/use-now';
import {
  Button,
  Notice,
  Screen,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from '../../../ui';
import { useCompany } from '../../companies';
import { useSync } from '../../sync';
import { IssuerLinks } from '../issuer-links';
import { MissingDocumentScreen } from '../missing-document-screen';
import { DetailFields } from './detail-fields';
import {
  createDocumentFormSchema,
  type DocumentInput,
  EMPTY_COPY_INPUT,
  toDocumentInput,
} from './document-form';
import { FileField } from './file-field';
import { ReadingNotices } from './reading-notices';
import {
  suggestFromType,
  suggestIdentity,
  suggestValidity,
  useAutofill,
} from './suggest-input';
import { useDocumentFile } from './use-document-file';

interface DocumentEditorProps {
  title: string;
  initialInput: DocumentInput;
  /** The document as it was when the form opened. Omit to add one. */
  original?: VaultDocument;
}

function DocumentEditor({
  title,
  initialInput,
  original,
}: DocumentEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const { generateId } = usePlatform();
  const { company, replica } = useCompany();
  const sync = useSync();
  const showToast = useToast();
  const form = useSchemaForm({
    schema: createDocumentFormSchema(toBrasiliaDate(useNow())),
    defaultValues: initialInput,
    onSubmit: saveDocument,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const autofill = useAutofill(form, initialInput);
  const { file, reading, pickError, pickFile } = useDocumentFile({
    onPick() {
      autofill(EMPTY_COPY_INPUT);
      form.setValue('fileRef', generateId(), { shouldDirty: true });
    },
    onRead: (result) =>
      autofill({
        ...(!original && suggestIdentity(result, company)),
        ...suggestValidity(result),
      }),
  });

  function queueEdit(fields: DocumentFields): string {
    const options = { derivedFields: file?.details };
    if (!original) return replica.createRow(documentEntity, fields, options);
    const changedFields = pickChangedFields(fields, original);
    replica.updateRow(documentEntity, original.id, changedFields, options);
    return original.id;
  }

  function queueEditAndClose(fields: DocumentFields): void {
    const rowId = queueEdit(fields);
    // In the same tick: a refused write opens the paywall right afterwards.
    allowLeaving();
    navigation.goBack();
    if (!replica.isParked(rowId)) showToast('Documento salvo');
  }

  async function saveDocument(fields: DocumentFields): Promise<void> {
    if (file) {
      await sync
        .getFiles(replica)
        .saveFile(fields.fileRef, file.content, () =>
          queueEditAndClose(fields),
        );
    } else {
      queueEditAndClose(fields);
    }
  }

  const needsFile = initialInput.fileRef === '';
  return (
    <Screen
      title={title}
      footer={
        <>
          <Notice
            tone="danger"
            message={form.submitError ?? form.formState.errors.fileRef?.message}
          />
          <Button
            label="Salvar"
            isLoading={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {needsFile && (
        <FileField file={file} error={pickError} onPick={pickFile} />
      )}
      {needsFile && !file && initialInput.type && (
        <IssuerLinks type={initialInput.type} />
      )}
      {reading && (
        <ReadingNotices reading={reading} expectedType={initialInput.type} />
      )}
      <DetailFields
        form={form}
        onTypeChange={(type) => {
          if (!original) autofill(suggestFromType(type, company));
        }}
      />
    </Screen>
  );
}

export function DocumentFormScreen({
  route: { params = {} },
}: ScreenProps<'DocumentForm'>): ReactElement {
  const { company, replica } = useCompany();
  const [original] = useState(() =>
    replica.findRow(documentEntity, params.documentId ?? ''),
  );

  if (!params.documentId) {
    const type = documentTypeSchema.safeParse(params.type).data ?? null;
    return (
      <DocumentEditor
        title="Novo documento"
        initialInput={{
          ...suggestFromType(type, company),
          ...EMPTY_COPY_INPUT,
        }}
      />
    );
  }
  if (!original) return <MissingDocumentScreen />;

  const input = toDocumentInput(original);
  return params.mode === 'renew' ? (
    <DocumentEditor
      title="Renovar documento"
      initialInput={{ ...input, ...EMPTY_COPY_INPUT }}
      original={original}
    />
  ) : (
    <DocumentEditor
      title="Editar documento"
      initialInput={input}
      original={original}
    />
  );
}
