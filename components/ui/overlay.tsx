import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/lib/theme';

interface OverlayProps {
  label: string;
  place: 'bottom' | 'center';
  /** Escape, Android's back, or a tap on the veil. */
  onDismiss(): void;
  children: ReactNode;
  /** Drawn over the whole window, above the panel. */
  above?: ReactNode;
}

/** The blurred navy veil that sheets and dialogs stand on. */
export function Overlay({ label, place, onDismiss, children, above }: OverlayProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.fill}>
        <BlurView intensity={12} style={StyleSheet.absoluteFill} />
        <View
          style={styles.veil}
          testID="veil"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.through}>
          <View style={[styles.through, styles[place], { paddingTop: top + space.xl }]}>{children}</View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  veil: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.veil },
  through: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end', alignItems: 'center' },
  center: { justifyContent: 'center', alignItems: 'center', padding: space.xl },
});
