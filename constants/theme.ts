export type Scheme = 'light' | 'dark';

const LIGHT = {
  background: '#FFFFFF',
  tile: '#F5F5F5',
  ink: '#0A0A0A',
  muted: '#525252',
  idle: '#6B6B6B',
  border: '#D4D4D4',
  hairline: '#E5E5E5',
  comparison: '#949494',
  alert: '#A32D2D',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Palette = typeof LIGHT;

export const PALETTES: Record<Scheme, Palette> = {
  light: LIGHT,
  dark: {
    background: '#080808',
    tile: '#161616',
    ink: '#FFFFFF',
    muted: '#A0A0A0',
    idle: '#909090',
    border: '#3A3A3A',
    hairline: '#222222',
    comparison: '#6B6B6B',
    alert: '#F0686C',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const CORNER = { box: 12, tile: 14, sheet: 24, pill: 999 } as const;

/** `touch` is the least that a gloved thumb can hit; `control` is a button, key or input. */
export const SIZE = { touch: 48, control: 56, record: 64, line: 68 } as const;

/** `inset` pads boxes and tiles; `column` is the widest that content grows on a tablet. */
export const LAYOUT = { gutter: SPACE.lg, gap: 10, inset: 14, column: 640 } as const;

export const TYPEFACE = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const TYPE = {
  display: { fontFamily: TYPEFACE.semibold, fontSize: 48, lineHeight: 60 },
  headline: { fontFamily: TYPEFACE.semibold, fontSize: 40, lineHeight: 50 },
  title: { fontFamily: TYPEFACE.semibold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: TYPEFACE.semibold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: TYPEFACE.semibold, fontSize: 16, lineHeight: 22 },
  item: { fontFamily: TYPEFACE.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: TYPEFACE.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: TYPEFACE.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: TYPEFACE.regular, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: TYPEFACE.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: TYPEFACE.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: TYPEFACE.regular, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: TYPEFACE.regular, fontSize: 12, lineHeight: 16 },
} as const;
