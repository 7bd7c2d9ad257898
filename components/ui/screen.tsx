import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/lib/theme';
import { useLayout } from '@/lib/use-layout';

/** False for a screen that another has been pushed over. */
export const InFront = createContext(true);

export const UnderTabBar = createContext(false);

/** How far the floating tab bar sits above the window's bottom edge. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The height to keep clear at the bottom: the home bar, and on a tab the floating tab bar too. */
export function useBottomSpace(): number {
  const margin = useBottomMargin();
  return useContext(UnderTabBar) ? margin + sizes.tabBar + space.md : margin;
}

const MAX_WIDTHS = { form: sizes.form, readable: sizes.readable, full: undefined };
const FLOATING_SPACE = 72;

export interface ScreenProps {
  header?: ReactNode;
  /** False when the content brings its own list, or fills the window. */
  scroll?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  /** No side gutters and no bottom space: the content uses `useLayout().gutter` and `useBottomSpace()`. */
  bleed?: boolean;
  /** Stays below the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Floats at the bottom right, such as an AddButton. */
  floating?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  header,
  scroll = true,
  width = 'readable',
  bleed,
  footer,
  floating,
  contentStyle,
  children,
  testID,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, isCounter } = useLayout();
  const bottomSpace = useBottomSpace();

  const maxWidth = MAX_WIDTHS[width];
  const column = [styles.column, { maxWidth: maxWidth && maxWidth + 2 * gutter, paddingHorizontal: gutter }];
  const paddingBottom = footer ? space.md : bottomSpace + (floating && scroll ? FLOATING_SPACE : 0);
  const content = [column, styles.content, bleed ? styles.bleed : { paddingBottom }, contentStyle];
  const safeArea = {
    paddingTop: insets.top + (isCounter ? space.lg : space.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, safeArea]} testID={testID}>
      {header && <View style={[styles.header, { paddingHorizontal: gutter }]}>{header}</View>}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.grow, content]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, content]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer, { paddingBottom: bottomSpace }]}>{footer}</View>}
      {floating && <View style={[column, styles.floating, { bottom: bottomSpace }]}>{floating}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { paddingTop: space.lg, gap: space.lg },
  bleed: { paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  footer: { paddingTop: space.sm, gap: space.sm },
  floating: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
});
