import { formatCount } from '@tender-finder/domain/numbers';
import { useConfirm } from '../../ui';
import { useSync } from '../sync';
import { useSession, useUser } from './session-context';

/** Sends the queued edits, asks before discarding any that remain, and signs out. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const user = useUser();
  const sync = useSync();
  const confirm = useConfirm();

  return async () => {
    if (sync.queuedCount > 0) await sync.syncNow();
    const unsentCount = sync.queuedCount + sync.parkedCount;
    if (unsentCount > 0) {
      const isConfirmed = await confirm({
        title: formatCount(
          unsentCount,
          'alteração não enviada',
          'alterações não enviadas',
        ),
        message: 'Se você sair agora, o que não foi enviado será perdido.',
        confirmLabel: 'Descartar e sair',
        cancelLabel: 'Ficar',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    sync.stop();
    await session.signOut(user.id);
  };
}
