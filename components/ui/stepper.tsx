import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { FieldFrame, pillStyles, type FieldFrameProps } from './field-frame';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface StepperProps extends FieldFrameProps {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  format?(value: number): string;
}

export function Stepper({ value, onChange, min, max, format = String, ...frame }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { label } = frame;
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={label} style={[pillStyles.pill, styles.pill]}>
        <IconButton
          icon="minus"
          ground="navyTint"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="figure" center aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          icon="plus"
          ground="navyTint"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 2 },
  value: { flexGrow: 1, minWidth: 40 },
});
