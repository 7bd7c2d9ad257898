const STYLES = {
  /** Fri 8 Jan */
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Fri 8 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day of an instant in a time zone. `language` is `i18n.language`. */
export function instantDateLabel(
  instant: string | number,
  timeZone: string,
  language: string,
  style: DateStyle = 'day',
): string {
  const key = `${language} ${timeZone} ${style}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(language === 'ko' ? 'ko-KR' : 'en-GB', { ...STYLES[style], timeZone });
  formats.set(key, format);
  return format.format(new Date(instant)).replace(',', '');
}

/** A `YYYY-MM-DD` date, such as a business date, as "Fri 8 Jan" or "1월 8일 (금)". */
export function dateLabel(date: string, language: string, style: DateStyle = 'day'): string {
  return instantDateLabel(`${date}T12:00:00Z`, 'UTC', language, style);
}
