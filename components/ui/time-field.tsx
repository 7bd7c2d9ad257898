import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { PlatformPicker } from '@/lib/platform/date-time-picker';
import { Field, type FieldProps } from './field';
import { pillStyles } from './field-frame';
import { IconButton } from './icon-button';

export interface TimeFieldProps extends Omit<FieldProps, 'value' | 'onChangeText'> {
  /** The text as typed ("0020", "0:20"); the picker writes `HH:mm`. */
  value: string;
  onChangeText(text: string): void;
}

function pickerStart(text: string): string {
  const digits = text.replace(/\D/g, '').padStart(4, '0');
  return /^([01]\d|2[0-3])[0-5]\d$/.test(digits) ? `${digits.slice(0, 2)}:${digits.slice(2)}` : '00:00';
}

export function TimeField({ style, ...field }: TimeFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const onPhone = Platform.OS !== 'web';
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  const pickerButton = onPhone && (
    <IconButton
      icon="clock"
      label={t('common.pick', { label: field.label })}
      size={18}
      onPress={toggle}
      style={pillStyles.endButton}
    />
  );

  return (
    <View style={style}>
      <Field inputMode="numeric" placeholder="HH:MM" selectTextOnFocus right={pickerButton} {...field} />
      {onPhone && (
        <PlatformPicker
          mode="time"
          label={field.label}
          language={i18n.language}
          value={pickerStart(field.value)}
          open={open}
          onChange={field.onChangeText}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
