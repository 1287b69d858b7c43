import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { useConfirm } from './confirmation';
import { Sheet } from './sheet';
import type { AutosavedField } from './use-autosaved-field';
import { DISCARD_CONFIRMATION } from './use-discard-guard';

interface AutosaveSheetProps {
  title: string;
  fields: AutosavedField[];
  onClose: () => void;
  children: ReactNode;
}

/** Closing it saves `fields`, and asks before dropping text that cannot be saved. */
export function AutosaveSheet({
  title,
  fields,
  onClose,
  children,
}: AutosaveSheetProps): ReactElement {
  const confirm = useConfirm();

  async function saveAndClose(): Promise<void> {
    const isSaved = fields.map((field) => field.saveDraft()).every(Boolean);
    if (isSaved || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void saveAndClose()}
      footer={<Button label="Concluir" onPress={() => void saveAndClose()} />}
    >
      {children}
    </Sheet>
  );
}
