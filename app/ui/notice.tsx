import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button } from './button';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, type Tone, TONE_COLORS, useColors } from './theme';

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  /** Without a message, nothing is drawn. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconSource;
  action?: Action;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement | null {
  const colors = useColors();
  if (!message) return null;
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.notice,
        { backgroundColor: colors[background] },
        action && styles.withAction,
      ]}
    >
      <Icon source={icon} size={18} color={foreground} />
      <Text
        variant={tone === 'neutral' ? 'caption' : 'label'}
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: 12, paddingRight: 12, borderRadius: RADIUS.control },
  withAction: { paddingRight: 0 },
  message: { flex: 1, paddingVertical: 10 },
});
