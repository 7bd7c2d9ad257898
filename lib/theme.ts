import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#FFE4E8',
  surface: '#FFFFFF',
  /** Rows and chips that sit on a white card. */
  surfaceTint: '#FFF1F3',
  border: '#FCE7F3',
  /** Outlines of controls; 3:1 against white. */
  outline: '#868CB8',
  /** Dashed outline of an empty slot. */
  slot: '#A9ABD6',
  track: '#CBD5E1',
  ink: '#1F2937',
  muted: '#4F5B6E',
  white: '#FFFFFF',
  crimson: '#8B0000',
  /** The unfilled part of a ring on crimson. */
  crimsonTrack: '#A84040',
  crimsonSoft: '#F4B6BE',
  crimsonTint: '#FFE4E8',
  navy: '#1A237E',
  navySoft: '#C7D2FE',
  navyTint: '#E0E7FF',
  /** Laid over the room that a dragged name is above. */
  navyWash: 'rgba(26, 35, 126, 0.12)',
  tabBar: '#263D7E',
  tabActive: '#FBCFE8',
  amber: '#D97706',
  amberInk: '#92400E',
  amberTint: '#FEF3C7',
  /** A warning on crimson or navy. */
  gold: '#FCD34D',
  green: '#065F46',
  greenTint: '#D1FAE5',
  greyTint: '#EEF1F6',
  /** A well or pressed state on crimson or navy. */
  glaze: 'rgba(255, 255, 255, 0.16)',
  veil: 'rgba(18, 24, 84, 0.58)',
} as const;

export type ColorName = keyof typeof colors;

/** Text and ground pairs, each above 4.5:1. */
export const tones = {
  crimson: { ink: colors.crimson, ground: colors.crimsonTint },
  navy: { ink: colors.navy, ground: colors.navyTint },
  amber: { ink: colors.amberInk, ground: colors.amberTint },
  green: { ink: colors.green, ground: colors.greenTint },
  grey: { ink: colors.muted, ground: colors.greyTint },
  white: { ink: colors.crimson, ground: colors.white },
} as const;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 10, row: 18, card: 25, sheet: 28, pill: 999 } as const;

export const sizes = {
  touch: 44,
  control: 50,
  header: 56,
  tabBar: 62,
  tabBarWidth: 500,
  stripe: 8,
  form: 480,
  readable: 760,
  /** Windows at least this wide get the counter layout. */
  counter: 900,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(60, 0, 10, 0.14)' },
  floating: { boxShadow: '0 4px 10px rgba(40, 0, 10, 0.28)' },
} as const;

const HANGUL_FALLBACK = '"Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR", sans-serif';

interface Face {
  fontFamily: string;
  fontWeight?: '400' | '700' | '900';
}

// Phones take the fallback's weight from the font file, and Android drops a loaded font that is
// given a weight. Browsers need the weight stated.
function face(family: string, fontWeight: Face['fontWeight']): Face {
  return Platform.OS === 'web'
    ? { fontFamily: `${family}, ${HANGUL_FALLBACK}`, fontWeight }
    : { fontFamily: family };
}

/** Spread into a text style or an SVG text's props. Never set `fontWeight` beside them. */
export const fonts = {
  serif: face('NotoSerifBlackItalic', '900'),
  regular: face('SourceSansRegular', '400'),
  bold: face('SourceSansBold', '700'),
};

export const typography = {
  display: { ...fonts.serif, fontSize: 28, lineHeight: 36, color: colors.navy },
  title: { ...fonts.serif, fontSize: 20, lineHeight: 28, color: colors.navy },
  heading: { ...fonts.serif, fontSize: 16, lineHeight: 22, color: colors.navy },
  label: { ...fonts.serif, fontSize: 13, lineHeight: 18, color: colors.navy },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22, color: colors.ink },
  strong: { ...fonts.bold, fontSize: 16, lineHeight: 22, color: colors.ink },
  caption: { ...fonts.regular, fontSize: 14, lineHeight: 19, color: colors.muted },
  tag: { ...fonts.bold, fontSize: 13, lineHeight: 17, color: colors.muted },
  figure: { ...fonts.bold, fontSize: 20, lineHeight: 26, color: colors.navy },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
