import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStyles, PAGE_PADDING, RADIUS, useIsWide } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The main action, kept visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet on phones and a dialog on wide screens, open while mounted.
 * It covers toasts, so show errors inside it. iOS shows a second sheet only
 * when it is nested in the first.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSafeView
        style={[
          styles.backdrop,
          isWide && styles.centered,
          { paddingTop: insets.top + 24 },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.dismissArea]}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon={X} label="Fechar" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardSafeView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  // The web modal focuses it first, which would outline the whole window.
  dismissArea: { outlineWidth: 0, outlineStyle: 'solid' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  dialog: { marginBottom: 24, borderRadius: RADIUS.sheet },
  header: { paddingLeft: PAGE_PADDING, paddingRight: 6, paddingVertical: 8 },
  content: { padding: PAGE_PADDING, paddingTop: 4, gap: 16 },
  footer: { padding: PAGE_PADDING, paddingTop: 8 },
}));
