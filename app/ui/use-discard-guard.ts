import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { type Confirmation, useConfirm } from './confirmation';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Descartar alterações?',
  message: 'O que você preencheu ainda não foi salvo.',
  confirmLabel: 'Descartar',
  cancelLabel: 'Continuar editando',
  isDestructive: true,
};

/** Asks before leaving a screen with unsaved input. Call the result before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const answer = isLeavingAllowed.current
      ? Promise.resolve(true)
      : confirm(DISCARD_CONFIRMATION);
    void answer.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
