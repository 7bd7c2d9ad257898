import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { PlatformPicker } from '@/lib/platform/date-time-picker';
import { FieldFrame, pillStyles, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

export interface DateFieldProps extends FieldFrameProps {
  /** `YYYY-MM-DD`, as are `min` and `max`. */
  value: string;
  onChange(date: string): void;
  min?: string;
  max?: string;
}

export function DateField({ value, onChange, min, max, ...frame }: DateFieldProps): ReactNode {
  const { i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const pill = [pillStyles.pill, open && pillStyles.focused, !!frame.error && pillStyles.invalid];
  const shown = dateLabel(value, i18n.language, 'full');
  const picker = (
    <PlatformPicker
      mode="date"
      label={frame.label}
      language={i18n.language}
      value={value}
      min={min}
      max={max}
      open={open}
      onChange={onChange}
      onClose={() => setOpen(false)}
    />
  );

  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'web' ? (
        <View style={pill} onFocus={() => setOpen(true)} onBlur={() => setOpen(false)}>
          {picker}
        </View>
      ) : (
        <>
          <Tap aria-label={`${frame.label}, ${shown}`} onPress={() => setOpen(!open)} style={pill}>
            <Icon name="calendar" size={18} />
            <Text>{shown}</Text>
          </Tap>
          {picker}
        </>
      )}
    </FieldFrame>
  );
}
