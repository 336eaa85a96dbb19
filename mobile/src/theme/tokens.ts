export const colors = {
  primary: '#14604B',
  primaryTint: '#E4F1EA',
  primarySoft: '#9CC9B3',
  accent: '#B8392B',
  accentTint: '#FBE9E4',
  warning: '#8A5A0B',
  warningTint: '#FCF1DA',
  star: '#B9770E',
  text: '#17201C',
  textMuted: '#59665F',
  background: '#FAF7F0',
  surface: '#FFFFFF',
  border: '#E7E2D6',
  borderStrong: '#C9C2B2',
  placeholder: '#EFEBE1',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(23, 32, 28, 0.5)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  neutral: { foreground: 'textMuted', background: 'placeholder' },
  surface: { foreground: 'text', background: 'surface' },
  solidPrimary: { foreground: 'surface', background: 'primary' },
  solidAccent: { foreground: 'surface', background: 'accent' },
  onPrimary: { foreground: 'surface', background: 'onPrimaryOverlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { image: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

export const shadows = {
  card: '0 2px 8px rgba(23, 32, 28, 0.07)',
  overlay: '0 8px 24px rgba(23, 32, 28, 0.22)',
} as const;
