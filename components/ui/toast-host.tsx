import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { dismissToast, toasts, type Toast } from '@/lib/toast';
import { useLayout } from '@/lib/use-layout';
import { useObservable } from '@/lib/use-observable';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const LOOKS = {
  info: { icon: 'info', ground: 'ink', ink: 'white' },
  success: { icon: 'check-circle', ground: 'ink', ink: 'white' },
  warning: { icon: 'alert-circle', ground: 'amberTint', ink: 'amberInk' },
  error: { icon: 'alert-triangle', ground: 'amberTint', ink: 'crimson' },
} as const;

const MIN_CORNER_WIDTH = 340;

function ToastPill({ toast: { id, text, tone = 'info', action } }: { toast: Toast }) {
  const { t } = useTranslation();
  const { icon, ground, ink } = LOOKS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  const act = () => {
    // A toast is still on screen for a moment after it has gone.
    if (!toasts.get().some((toast) => toast.id === id)) return;
    dismissToast(id);
    action?.run();
  };

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      testID="toast"
      style={[styles.toast, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Text color={ink} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button variant="secondary" compact label={action.label} onPress={act} style={styles.action} />
      )}
      <IconButton
        icon="x"
        size={18}
        color={ink}
        label={t('common.dismiss')}
        onPress={() => dismissToast(id)}
      />
    </View>
  );
}

/** Beside the tab bar where there is room, else over the header: never over rooms or waiting names. */
export function ToastHost(): ReactNode {
  // What a toast reports is drawn first.
  const shown = useDeferredValue(useObservable(toasts));
  const { width, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  if (shown.length === 0) return null;

  const corner = (width - sizes.tabBarWidth) / 2 - gutter - space.md;
  const stackWidth = Math.min(sizes.form, corner >= MIN_CORNER_WIDTH ? corner : width - 2 * gutter);
  const place =
    corner >= MIN_CORNER_WIDTH
      ? { left: gutter, bottom: space.lg }
      : { left: (width - stackWidth) / 2, top: top + space.md };

  return (
    <View style={[styles.stack, place, { width: stackWidth }]}>
      {shown.map((toast) => (
        <ToastPill key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    ...shadows.floating,
  },
  text: { flex: 1, marginHorizontal: space.sm, fontSize: 15, lineHeight: 20 },
  action: { borderWidth: 0 },
});
