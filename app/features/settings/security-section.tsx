import { revokeOtherSessionsEndpoint } from '@tender-finder/domain/accounts';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../platform/api/use-api';
import {
  ListCard,
  ListRow,
  Section,
  useActionRunner,
  useConfirm,
  useToast,
} from '../../ui';
import { LockSwitchRow } from '../lock';
import { PasswordSheet } from './password-sheet';

export function SecuritySection(): ReactElement {
  const api = useApi();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  async function revokeOtherSessions(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sair dos outros aparelhos?',
      message:
        'Os outros celulares e navegadores vão pedir sua senha. Você continua conectado aqui.',
      confirmLabel: 'Sair dos outros',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(revokeOtherSessionsEndpoint, {});
    showToast('Você saiu dos outros aparelhos');
  }

  return (
    <Section title="Segurança">
      <ListCard>
        <LockSwitchRow />
        <ListRow
          icon={KeyRound}
          title="Alterar senha"
          onPress={() => setIsChangingPassword(true)}
        />
        <ListRow
          icon={MonitorSmartphone}
          title="Sair dos outros aparelhos"
          trailing={null}
          onPress={() => runAction(revokeOtherSessions)}
        />
      </ListCard>
      {isChangingPassword && (
        <PasswordSheet onClose={() => setIsChangingPassword(false)} />
      )}
    </Section>
  );
}
