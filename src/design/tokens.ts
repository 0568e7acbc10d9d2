export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 20 } as const;

export const radius = {
  tile: 12,
  input: 14,
  card: 16,
  hero: 20,
  sheet: 24,
  floating: 28,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, listRow: 54, contentWidth: 640 } as const;

export const motion = {
  normalMs: 240,
  spring: { damping: 18, stiffness: 180, mass: 0.6 },
  pressedScale: 0.97,
} as const;

export const typography = {
  screenTitle: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  sheetTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  metaStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: 0.8 },
} as const;

export const lightColors = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F1ED',
  outline: '#E8E7E1',
  onSurface: '#111827',
  onSurfaceMuted: '#5F6673',
  accent: '#4361EE',
  onAccent: '#FFFFFF',
  onBrand: '#FFFFFF',
  accentContainer: '#EEF1FD',
  onAccentContainer: '#2A45C2',
  accentOutline: '#C5CFFA',
  success: '#1D9E75',
  successContainer: '#E8F5EF',
  onSuccessContainer: '#0F5233',
  warning: '#FFB703',
  warningContainer: '#FFF8E0',
  onWarningContainer: '#5C3D00',
  error: '#C8372D',
  errorContainer: '#FEF0EF',
  onErrorContainer: '#9B2D24',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F0F17',
  surface: '#1A1A26',
  surfaceMuted: '#252535',
  outline: '#2A2A40',
  onSurface: '#F0F0F8',
  onSurfaceMuted: '#9090A8',
  accent: '#7B74E8',
  onAccent: '#0F0F17',
  onBrand: '#FFFFFF',
  accentContainer: '#2A2760',
  onAccentContainer: '#9B96F0',
  accentOutline: '#38347A',
  success: '#2ED882',
  successContainer: '#0A2A1A',
  onSuccessContainer: '#5EFFA8',
  warning: '#FFB830',
  warningContainer: '#3A2A00',
  onWarningContainer: '#FFD080',
  error: '#FF6B6B',
  errorContainer: '#3A1A1A',
  onErrorContainer: '#FF9B9B',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** The same indigo in both themes, under `onBrand` content. */
export const BRAND_GRADIENT = ['#4361EE', '#2A45C2'] as const;

export const shadows = {
  card: '0 3px 10px rgba(24, 24, 27, 0.06)',
  floating: '0 6px 18px rgba(24, 24, 27, 0.09)',
  accent: '0 6px 16px rgba(67, 97, 238, 0.24)',
} as const;

/** A status, as a container colour and the colour of the content on it. */
export const TONES = {
  accent: { container: 'accentContainer', content: 'onAccentContainer' },
  neutral: { container: 'surfaceMuted', content: 'onSurfaceMuted' },
  plain: { container: 'surface', content: 'onSurfaceMuted' },
  success: { container: 'successContainer', content: 'onSuccessContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
