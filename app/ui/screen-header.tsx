import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../platform/navigation';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { PAGE_PADDING } from './theme';

export interface ScreenHeaderProps {
  title: string;
  /** Makes this a tab's header: a large title below this node, and no back button. */
  overline?: ReactNode;
  actions?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  overline,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();

  if (overline) {
    return (
      <Row gap={0} align="flex-end" style={styles.tabHeader}>
        <Column gap={0} align="flex-start" grow style={styles.tabTitle}>
          {overline}
          <Text variant="display" role="heading">
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    );
  }

  return (
    <Row gap={4} style={styles.stackHeader}>
      <IconButton
        icon={ArrowLeft}
        label="Voltar"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text
        variant="title"
        role="heading"
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingLeft: PAGE_PADDING, paddingRight: 6, paddingBottom: 8 },
  tabTitle: { minWidth: '45%' },
  stackHeader: { minHeight: 56, padding: 4 },
  stackTitle: { flex: 1 },
});
