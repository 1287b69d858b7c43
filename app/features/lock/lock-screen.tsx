import { PRODUCT_NAME } from '@tender-finder/domain/text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import {
  Button,
  Column,
  createStyles,
  Logo,
  Text,
  useActionRunner,
} from '../../ui';
import { useSignOut } from '../accounts';
import { useLock } from './lock-provider';

function UnlockActions(): ReactElement {
  const styles = useStyles();
  const lock = useLock();
  const signOut = useSignOut();
  const runAction = useActionRunner();
  // The keyboard would stay above the cover, typing into a hidden field.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Column style={styles.actions}>
      <Text color="muted" align="center">
        Use a biometria ou a senha do aparelho para continuar.
      </Text>
      <Button
        label="Desbloquear"
        icon={LockOpen}
        onPress={() => void lock.requestUnlock()}
      />
      <Button
        label="Sair da conta"
        variant="text"
        onPress={() => runAction(signOut)}
      />
    </Column>
  );
}

/** Only the logo in the app switcher; with the ways in and out once locked. */
export const LockScreen = observer(function LockScreen() {
  const styles = useStyles();
  const { isLocked } = useLock();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Logo size={72} />
      <Text variant="title" role="heading" align="center">
        {isLocked ? 'Aplicativo bloqueado' : PRODUCT_NAME}
      </Text>
      {isLocked && <UnlockActions />}
    </ScrollView>
  );
});

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 16,
  },
  actions: { width: '100%', maxWidth: 320 },
}));
