import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/lib/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`: wall-clock text, so the device's own zone plays no part. */
  value: string;
  min?: string;
  max?: string;
  label: string;
  language: string;
  /** Whether the phone's picker is showing. */
  open: boolean;
  onChange(value: string): void;
  onClose(): void;
}

const asDate = (date: string) => new Date(`${date}T12:00:00Z`);
const asTime = (time: string) => new Date(`2000-01-01T${time}:00Z`);

/** A dialog on Android; on iOS a calendar or wheels, in place. */
export function PlatformPicker({
  mode,
  value,
  min,
  max,
  label,
  language,
  open,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  if (!open) return null;
  const ios = Platform.OS === 'ios';

  const picked = (event: DateTimePickerEvent, date?: Date) => {
    if (!ios || mode === 'date') onClose();
    if (event.type !== 'set' || !date) return;
    const text = date.toISOString();
    onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
  };

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={mode === 'date' ? asDate(value) : asTime(value)}
      minimumDate={min ? asDate(min) : undefined}
      maximumDate={max ? asDate(max) : undefined}
      timeZoneName="UTC"
      onChange={picked}
      {...(ios
        ? {
            display: mode === 'date' ? 'inline' : 'spinner',
            locale: language,
            themeVariant: 'light',
            accentColor: colors.navy,
          }
        : { is24Hour: true })}
    />
  );
}
