export const colors = {
  page: '#121212',
  card: '#1E1E1E',
  sheet: '#2C2C2C',
  divider: '#323232',
  border: 'rgba(255,255,255,0.07)',
  track: 'rgba(255,255,255,0.12)',
  glassEdge: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(0,0,0,0.7)',
  outline: '#777777',
  text: '#FFFFFF',
  secondary: '#BDBDBD',
  hint: '#9E9E9E',
  actionFill: '#0066D6',
  action: '#4DA3FF',
  dangerFill: '#D32F2F',
  danger: '#FF6B6B',
  good: '#4CAF50',
  middling: '#FFC107',
  poor: '#FF5722',
  accent: '#FFC107',
  accentWash: 'rgba(255,193,7,0.18)',
  meals: '#22C55E',
  water: '#00BAFF',
  doses: '#00E5FF',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** A status has a colour, a card tint and an icon, so that it is never told by colour alone. */
export const tones = {
  neutral: { color: 'secondary', tint: colors.card, icon: 'information-outline' },
  info: { color: 'action', tint: '#121C29', icon: 'information-outline' },
  good: { color: 'good', tint: '#162016', icon: 'check-circle-outline' },
  middling: { color: 'middling', tint: '#201E12', icon: 'alert-outline' },
  poor: { color: 'poor', tint: '#201312', icon: 'alert-circle-outline' },
  danger: { color: 'danger', tint: '#2A1414', icon: 'alert-octagon-outline' },
} as const;
export type Tone = keyof typeof tones;

export const fonts = { regular: 'AtkinsonHyperlegibleNext-Regular', bold: 'AtkinsonHyperlegibleNext-Bold' } as const;

export const fontSizes = { secondary: 14, body: 16, heading: 18, header: 24, title: 28, hero: 36 } as const;

export const radii = {
  row: 10,
  field: 14,
  tile: 14,
  card: 16,
  button: 16,
  sheet: 20,
  capsule: 28,
  round: 999,
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const layout = { column: 640, tabBarHeight: 76, tabBarInset: 16 } as const;

export const modeSizes = {
  wellness: { textScale: 1, target: 48 },
  care: { textScale: 1.3, target: 56 },
} as const;
export type Mode = keyof typeof modeSizes;

export const motion = { fade: 200, sweep: 700, spring: { damping: 18, stiffness: 200, mass: 0.7 } } as const;
