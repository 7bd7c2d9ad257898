import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { colors, radius, space } from '@/lib/theme';

interface SetupStepsProps {
  steps: { label: string; done: boolean }[];
  current: number;
  onSelect(index: number): void;
}

/** The set-up's steps as beads on a rail. */
export function SetupSteps({ steps, current, onSelect }: SetupStepsProps): ReactNode {
  const railInset = `${50 / steps.length}%` as const;
  return (
    <View role="tablist" style={styles.steps}>
      <View style={[styles.rail, { left: railInset, right: railInset }]} />
      {steps.map(({ label, done }, index) => {
        const selected = index === current;
        return (
          <Tap
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => onSelect(index)}
            style={styles.step}
          >
            <View style={[styles.bead, done && styles.done, selected && styles.current]}>
              {done && !selected ? (
                <Icon name="check" size={18} color="white" />
              ) : (
                <Text variant="heading" color={selected ? 'white' : 'navy'} maxFontSizeMultiplier={1}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text variant={selected ? 'tag' : 'caption'} color={selected ? 'crimson' : 'muted'}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const BEAD = 36;

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  rail: { position: 'absolute', top: BEAD / 2 - 2, height: 4, backgroundColor: colors.slot },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
  bead: {
    width: BEAD,
    height: BEAD,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.navy },
  current: { backgroundColor: colors.crimson, borderColor: colors.crimson },
});
