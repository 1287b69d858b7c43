import { Linking } from 'react-native';
import { useActionRunner } from './toast';

/** Opens a page in the browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const runAction = useActionRunner();
  return (url) => runAction(() => Linking.openURL(url));
}
