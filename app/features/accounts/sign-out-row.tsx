import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ListRow, useActionRunner } from '../../ui';
import { useUser } from './session-context';
import { useSignOut } from './use-sign-out';

export function SignOutRow(): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const runAction = useActionRunner();
  return (
    <ListRow
      icon={LogOut}
      title="Sair"
      description={user.email}
      trailing={null}
      onPress={() => runAction(signOut)}
    />
  );
}
