import type { TextInputProps } from 'react-native';

/** Makes typing replace an input's text. */
export const SELECT_ON_FOCUS_PROPS: TextInputProps = {
  selectTextOnFocus: true,
};
