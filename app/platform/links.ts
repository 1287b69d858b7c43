import { Linking } from 'react-native';

/** Where incoming links come from, in the shape of React Navigation's linking options. */
export interface LinkSource {
  getInitialURL: () => Promise<string | null | undefined>;
  /** Returns the unsubscriber. */
  subscribe: (listener: (url: string) => void) => () => void;
}

export const systemLinks: LinkSource = {
  getInitialURL: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
