import { useContext, useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { useLayout } from '@/lib/use-layout';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { InFront } from './screen';
import { Text } from './text';
import { SheetLayer } from './top-layer';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Typed text would be lost, so dismissing asks first. */
  dirty?: boolean;
  /** The main buttons, kept in view below the scrolling content. */
  footer?: ReactNode;
  /** False when the content brings its own list. */
  scroll?: boolean;
  wide?: boolean;
  children?: ReactNode;
  testID?: string;
}

function useRise() {
  const [offset] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 140,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

/**
 * Open while it is mounted: `{editing && <Sheet … />}`. To stack a second sheet, mount it among the
 * first one's children, since iOS presents only one of two sibling modals.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  scroll = true,
  wide,
  children,
  testID,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isCounter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const rise = useRise();
  // A link followed from a toast or a notification must not end up under the sheet.
  if (!useContext(InFront)) return null;

  const confirmDiscard = () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
  const dismiss = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };

  return (
    <Overlay label={title} place={isCounter ? 'center' : 'bottom'} onDismiss={dismiss} above={<SheetLayer />}>
      <Animated.View
        testID={testID}
        style={[
          styles.panel,
          isCounter ? styles.centred : { paddingBottom: bottom },
          wide && styles.wide,
          rise,
        ]}
      >
        <View style={styles.head}>
          <View style={styles.words}>
            <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          <IconButton icon="x" ground="surface" label={t('common.close')} onPress={dismiss} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.shrink}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.shrink, styles.body]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.form + 2 * PADDING,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surfaceTint,
    ...shadows.floating,
  },
  centred: { borderRadius: radius.sheet },
  wide: { maxWidth: sizes.readable },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingLeft: space.xl,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  body: { gap: space.md, padding: PADDING, paddingTop: space.xs },
  footer: { gap: space.sm, padding: PADDING, paddingTop: 0 },
});
