import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { FONT_FAMILY } from './font';
import { type ColorName, useColors } from './theme';

const variants = StyleSheet.create({
  display: {
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        variants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
