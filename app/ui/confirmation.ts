import { createRequiredContext } from '../platform/required-context';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Asks a yes-or-no question and resolves to the answer. */
export const [ConfirmContext, useConfirm] =
  createRequiredContext<(confirmation: Confirmation) => Promise<boolean>>(
    'ConfirmContext',
  );
