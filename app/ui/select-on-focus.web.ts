import type { TextInputProps } from 'react-native';

/**
 * react-native-web's `selectTextOnFocus` selects in a timer, which can fire
 * after the first keystroke and so erase it.
 */
export const SELECT_ON_FOCUS_PROPS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};
