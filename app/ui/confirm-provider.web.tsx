import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { Button } from './button';
import { type Confirmation, ConfirmContext } from './confirmation';
import { Sheet } from './sheet';
import { Text } from './text';

interface OpenConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [question, setQuestion] = useState<OpenConfirmation>();
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) =>
        setQuestion({ ...confirmation, resolve }),
      ),
    [],
  );
  const answerQuestion = (isConfirmed: boolean): void => {
    question?.resolve(isConfirmed);
    setQuestion(undefined);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet
          title={question.title}
          onClose={() => answerQuestion(false)}
          footer={
            <>
              <Button
                label={question.confirmLabel}
                variant={question.isDestructive ? 'danger' : 'primary'}
                onPress={() => answerQuestion(true)}
              />
              <Button
                label={question.cancelLabel ?? 'Cancelar'}
                variant="text"
                onPress={() => answerQuestion(false)}
              />
            </>
          }
        >
          <Text>{question.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
