import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useEnterKey } from '@/lib/platform/enter-key';
import { colors, fonts, sizes, space } from '@/lib/theme';
import { FieldFrame, pillStyles, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onSubmitEditing'> {
  /** Called once for Enter, also when it ends a Hangul syllable. */
  onSubmit?(): void;
  icon?: IconName;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input. Choose its keypad with `inputMode`. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  onSubmit,
  icon,
  right,
  secureTextEntry,
  ...input
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const enterKey = useEnterKey(onSubmit);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View style={[pillStyles.pill, focused && pillStyles.focused, !!error && pillStyles.invalid]}>
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          maxFontSizeMultiplier={1.6}
          style={[styles.input, input.multiline && styles.multiline]}
          {...enterKey}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            size={18}
            onPress={() => setRevealed(!revealed)}
            style={pillStyles.endButton}
          />
        )}
        {right}
      </View>
    </FieldFrame>
  );
}

export interface SearchFieldProps extends Omit<FieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText(text: string): void;
}

/** Its label is the placeholder. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clear = props.value !== '' && (
    <IconButton
      icon="x"
      label={t('common.clear')}
      size={18}
      onPress={() => props.onChangeText('')}
      style={pillStyles.endButton}
    />
  );
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={clear}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
