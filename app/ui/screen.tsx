import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Column } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { CONTENT_MAX_WIDTH, createStyles, PAGE_PADDING, RADIUS } from './theme';
import { useToastOffset } from './toast';

/** Drawn below every screen's header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

// The tab bar covers the bottom inset.
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];
const FLOATING_ROW_HEIGHT = 64;

export interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False gives the content the remaining height, unpadded, for its own list. */
  isScrollable?: boolean;
  /** The content is centred up to this width. */
  maxWidth?: ViewStyle['maxWidth'];
  /** The main action, fixed above the keyboard and the system bar. */
  footer?: ReactNode;
  /** A button floating at the bottom right. */
  floatingAction?: ReactNode;
}

function FloatingAction({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useToastOffset(FLOATING_ROW_HEIGHT);
  return <View style={styles.floatingAction}>{children}</View>;
}

export function Screen({
  children,
  isScrollable = true,
  maxWidth = CONTENT_MAX_WIDTH,
  footer,
  floatingAction,
  ...header
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const banner = use(ScreenBannerContext);
  const centered: ViewStyle = { width: '100%', maxWidth, alignSelf: 'center' };

  return (
    <KeyboardSafeView style={styles.page}>
      <SafeAreaView
        edges={header.overline ? TAB_EDGES : undefined}
        style={styles.fill}
      >
        <View style={centered}>
          <ScreenHeader {...header} />
          {banner}
        </View>
        {isScrollable ? (
          <ScrollView
            // Lets a keyboard scroll a screen that holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              centered,
              styles.content,
              Boolean(floatingAction) && styles.aboveFloatingAction,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[centered, styles.fill]}>{children}</View>
        )}
        {floatingAction ? (
          <View style={[centered, styles.floatingRow]}>
            <FloatingAction>{floatingAction}</FloatingAction>
          </View>
        ) : null}
        {footer ? (
          <View style={styles.footerBar}>
            <Column gap={8} style={[centered, styles.footer]}>
              {footer}
            </Column>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

/** The bottom padding that keeps a list's last row clear of `floatingAction`. */
export const FLOATING_ACTION_CLEARANCE = 88;

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { padding: PAGE_PADDING, paddingTop: 4, gap: 16 },
  aboveFloatingAction: { paddingBottom: FLOATING_ACTION_CLEARANCE },
  floatingRow: {
    marginTop: -FLOATING_ROW_HEIGHT,
    height: FLOATING_ROW_HEIGHT,
    paddingHorizontal: PAGE_PADDING,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingAction: {
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.border },
  footer: { paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
}));
