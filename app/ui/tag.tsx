import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, type Tone, TONE_COLORS, useColors } from './theme';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

/** A short status. The label carries the meaning; the tone repeats it. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
    flexShrink: 1,
  },
});
