import { useState } from 'react';
import { getUserMessage } from '../../../platform/api/errors';

/** Runs an edit and keeps the message of its failure, because a sheet covers toasts. */
export function useEditError(): {
  error: string | undefined;
  runEdit: (edit: () => void) => void;
} {
  const [error, setError] = useState<string>();
  return {
    error,
    runEdit(edit) {
      try {
        edit();
        setError(undefined);
      } catch (editError) {
        setError(getUserMessage(editError));
      }
    },
  };
}
