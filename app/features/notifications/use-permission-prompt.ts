import { reaction } from 'mobx';
import { use, useEffect } from 'react';
import { usePlatform } from '../../platform/platform';
import { useActionRunner, useConfirm } from '../../ui';
import { type SyncStore, useSync } from '../sync';
import { NotificationContext } from './notification-context';

const WAS_ASKED_KEY = 'notifications/wasAsked';

/** By the name of the entity that the user has just created. */
const PROMPT_MESSAGES: Partial<Record<string, string>> = {
  alertProfile: 'Avisamos assim que sair uma licitação para este alerta.',
  card: 'Avisamos antes do fim do prazo e se esta licitação for adiada, suspensa ou alterada.',
  document: 'Avisamos antes que seus documentos vençam.',
  reminder: 'Avisamos na hora deste lembrete, mesmo com o aplicativo fechado.',
};

function findPromptMessage(sync: SyncStore): string | undefined {
  return sync.replicas
    .flatMap(({ outbox }) => outbox.queued)
    .filter(({ mutation }) => mutation.op === 'create')
    .map(({ mutation }) => PROMPT_MESSAGES[mutation.entity])
    .find(Boolean);
}

/** Offers notifications once, when the user first saves something that causes them. Mount it once. */
export function usePermissionPrompt(): void {
  const notifications = use(NotificationContext);
  const { storage } = usePlatform();
  const sync = useSync();
  const confirm = useConfirm();
  const runAction = useActionRunner();

  useEffect(() => {
    if (!notifications) return undefined;
    return reaction(
      () => findPromptMessage(sync),
      (message) => {
        if (
          !message ||
          notifications.permission !== 'undetermined' ||
          storage.get(WAS_ASKED_KEY)
        )
          return;
        runAction(async () => {
          storage.set(WAS_ASKED_KEY, true);
          // iOS shows its own prompt only once, so it is kept for a user who agrees.
          const isAccepted = await confirm({
            title: 'Quer receber notificações?',
            message,
            confirmLabel: 'Continuar',
            cancelLabel: 'Agora não',
          });
          if (isAccepted) await notifications.requestPermission();
        });
      },
    );
  }, [notifications, storage, sync, confirm, runAction]);
}
