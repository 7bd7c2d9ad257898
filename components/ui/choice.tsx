import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/lib/theme';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

export interface ChoiceOption<T> {
  value: T;
  label: string;
  /** Lighter text after the label, such as a person's team. */
  detail?: string;
  disabled?: boolean;
}

export interface ChoiceProps<T, Value = T> extends FieldFrameProps {
  options: readonly ChoiceOption<T>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface PillsProps<T> extends FieldFrameProps {
  options: readonly ChoiceOption<T>[];
  picked: readonly (T | undefined)[];
  role: 'radio' | 'checkbox';
  onPick(value: T): void;
}

function Pills<T>({ options, picked, role, onPick, ...frame }: PillsProps<T>) {
  return (
    <FieldFrame {...frame} error={frame.error === 'required' ? 'not_picked' : frame.error}>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={frame.label} style={styles.pills}>
        {options.map(({ value, label, detail, disabled }) => {
          const checked = picked.includes(value);
          return (
            <Tap
              key={String(value)}
              role={role}
              aria-checked={checked}
              disabled={disabled}
              onPress={() => onPick(value)}
              style={[styles.pill, checked && styles.checked]}
            >
              {checked && <Icon name="check" size={15} color="white" />}
              <Text
                variant="strong"
                color={checked ? 'white' : 'navy'}
                numberOfLines={1}
                style={styles.label}
              >
                {label}
              </Text>
              {detail ? (
                <Text
                  variant="caption"
                  color={checked ? 'navyTint' : 'muted'}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {detail}
                </Text>
              ) : null}
            </Tap>
          );
        })}
      </View>
    </FieldFrame>
  );
}

/** Pick one. An option's value may be `null`, for "none". */
export function Choice<T>({ value, onChange, ...rest }: ChoiceProps<T>): ReactNode {
  return <Pills role="radio" picked={[value]} onPick={onChange} {...rest} />;
}

export function MultiChoice<T>({ value = [], onChange, ...rest }: ChoiceProps<T, T[]>): ReactNode {
  const toggle = (item: T) =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return <Pills role="checkbox" picked={value} onPick={toggle} {...rest} />;
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.navy, borderColor: colors.navy },
  label: { flexShrink: 1 },
});
