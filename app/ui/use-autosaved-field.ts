import { SECOND_MS } from '@tender-finder/domain/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { z } from 'zod';
import { getUserMessage } from '../platform/api/errors';
import type { TextFieldProps } from './text-field';

const IDLE_SAVE_DELAY_MS = 3 * SECOND_MS;

interface AutosavedFieldOptions<Value> {
  /** Shown while the user is not editing, so a teammate's change appears. */
  storedText: string;
  schema: z.ZodType<Value, string>;
  onSave: (value: Value) => void;
  /** The pause in typing after which the text is saved. */
  saveDelayMs?: number;
}

export interface AutosavedField {
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error'>;
  /** Returns false, and sets `props.error`, when the text could not be saved. */
  saveDraft: () => boolean;
}

/** A text field that saves on a pause, on blur, on unmount and when the app leaves the foreground. */
export function useAutosavedField<Value>({
  storedText,
  schema,
  onSave,
  saveDelayMs = IDLE_SAVE_DELAY_MS,
}: AutosavedFieldOptions<Value>): AutosavedField {
  const [draft, setDraft] = useState<string>();
  const [error, setError] = useState<string>();
  const unsavedText = useRef<string>(undefined);

  function saveDraft(): boolean {
    if (unsavedText.current === undefined) return true;
    const result = schema.safeParse(unsavedText.current);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return false;
    }
    try {
      onSave(result.data);
    } catch (saveError) {
      setError(getUserMessage(saveError));
      return false;
    }
    unsavedText.current = undefined;
    setError(undefined);
    return true;
  }

  const saveFromEffect = useEffectEvent(() => void saveDraft());
  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => saveFromEffect(), saveDelayMs);
    return () => clearTimeout(timer);
  }, [draft, saveDelayMs]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      saveFromEffect(),
    );
    return () => {
      subscription.remove();
      saveFromEffect();
    };
  }, []);

  return {
    saveDraft,
    props: {
      value: draft ?? storedText,
      error,
      onChangeText(text) {
        unsavedText.current = text;
        setDraft(text);
        setError(undefined);
      },
      onBlur() {
        if (saveDraft()) setDraft(undefined);
      },
    },
  };
}
