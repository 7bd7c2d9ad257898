import { useState, type CSSProperties, type ReactNode } from 'react';
import { colors, fonts, sizes } from '@/lib/theme';
import type { DateTimePickerProps } from './date-time-picker';

/** The browser's own input, always showing. Half-typed and out-of-range values are not reported. */
export function PlatformPicker({ mode, value, min, max, label, onChange }: DateTimePickerProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={draft ?? value}
      min={min ?? (mode === 'date' ? '2000-01-01' : undefined)}
      max={max ?? (mode === 'date' ? '2999-12-31' : undefined)}
      required
      style={style}
      onBlur={() => setDraft(null)}
      onChange={({ target }) => {
        setDraft(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}

const style: CSSProperties = {
  ...fonts.regular,
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  border: 'none',
  background: 'transparent',
  color: colors.ink,
  fontSize: 16,
};
