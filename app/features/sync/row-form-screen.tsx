import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { Button, IconButton, Notice, Screen, useActionRunner } from '../../ui';
import type { RowFormActions } from './use-row-form';

interface RowFormScreenProps {
  form: RowFormActions;
  /** Drawn above the save button. */
  footerNote?: ReactNode;
  children: ReactNode;
}

/** The screen of a `useRowForm`, with its save and delete buttons. */
export function RowFormScreen({
  form: { rowNoun, submit, submitError, deleteRow },
  footerNote,
  children,
}: RowFormScreenProps): ReactElement {
  const runAction = useActionRunner();
  return (
    <Screen
      title={`${deleteRow ? 'Editar' : 'Novo'} ${rowNoun}`}
      actions={
        deleteRow && (
          <IconButton
            icon={Trash}
            color="danger"
            label={`Excluir ${rowNoun}`}
            onPress={() => runAction(deleteRow)}
          />
        )
      }
      footer={
        <>
          <Notice tone="danger" message={submitError} />
          {footerNote}
          <Button label="Salvar" onPress={submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
