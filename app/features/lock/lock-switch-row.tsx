import { LOCK_TIMEOUT_MINUTES } from '@tender-finder/domain/settings';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { observer } from 'mobx-react-lite';
import { SwitchRow, useActionRunner } from '../../ui';
import { useLock } from './lock-provider';

export const LockSwitchRow = observer(function LockSwitchRow() {
  const lock = useLock();
  const runAction = useActionRunner();
  return (
    <SwitchRow
      icon={ScanFace}
      title="Bloqueio por biometria"
      description={
        lock.isSupported
          ? `Ao abrir o aplicativo e depois de ${LOCK_TIMEOUT_MINUTES} minutos fora dele`
          : 'Disponível só no aplicativo para celular'
      }
      value={lock.isEnabled}
      isDisabled={!lock.isSupported}
      onChange={(isEnabled) => runAction(() => lock.setEnabled(isEnabled))}
    />
  );
});
