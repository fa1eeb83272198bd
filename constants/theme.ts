interface Tone {
  text: string;
  fill: string;
  /** For bars and dots, which carry no text. */
  solid: string;
}

const light = {
  background: '#fafafb',
  surface: '#ffffff',
  sunken: '#f5f5f7',
  border: '#e7e7ec',
  text: '#0f0f14',
  secondary: '#4a4a55',
  quiet: '#6b6b76',
  brandFill: '#5f09fe',
  onBrand: '#ffffff',
  brand: '#5f09fe',
  tint: '#f3edff',
  danger: '#b91c1c',
  dangerFill: '#b91c1c',
  dangerTint: '#fef2f2',
  inverse: '#0f0f14',
  onInverse: '#ffffff',
  scrim: 'rgba(15, 15, 20, 0.55)',
};

export type ColorName = keyof typeof light;
export type ToneName = 'neutral' | 'warning' | 'success' | 'brand' | 'danger';

export interface Palette extends Record<ColorName, string> {
  isDark: boolean;
  cardShadow: string;
  tones: Record<ToneName, Tone>;
}

export const LIGHT: Palette = {
  ...light,
  isDark: false,
  cardShadow: '0 1px 3px rgba(15, 15, 20, 0.06)',
  tones: {
    neutral: { text: '#4a4a55', fill: '#f5f5f7', solid: '#8e8e99' },
    warning: { text: '#92400e', fill: '#ffedd5', solid: '#d97706' },
    success: { text: '#166534', fill: '#dcfce7', solid: '#16a34a' },
    brand: { text: '#3a0699', fill: '#ece2ff', solid: '#5f09fe' },
    danger: { text: '#b91c1c', fill: '#fee2e2', solid: '#b91c1c' },
  },
};

export const DARK: Palette = {
  background: '#0f1115',
  surface: '#1a1d24',
  sunken: '#15171d',
  border: '#2a2e38',
  text: '#f1f3f7',
  secondary: '#c1c7d4',
  quiet: '#a0a8b8',
  brandFill: '#5f09fe',
  onBrand: '#ffffff',
  brand: '#c8a9ff',
  tint: '#1c0547',
  danger: '#f87171',
  dangerFill: '#b91c1c',
  dangerTint: '#271416',
  inverse: '#f1f3f7',
  onInverse: '#0f1115',
  scrim: 'rgba(0, 0, 0, 0.7)',
  isDark: true,
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  tones: {
    neutral: { text: '#c1c7d4', fill: '#2a2e38', solid: '#788092' },
    warning: { text: '#fcd34d', fill: '#3a2c08', solid: '#fbbf24' },
    success: { text: '#34d399', fill: '#08381d', solid: '#34d399' },
    brand: { text: '#c8a9ff', fill: '#2a0f5e', solid: '#a674ff' },
    danger: { text: '#f87171', fill: '#431414', solid: '#f87171' },
  },
};

/** Each carries a white number at 4.5:1. */
export const PIN_COLORS = { due: '#e11d1d', upcoming: '#8b3dff', no_date: '#0e7490', position: '#2563eb' };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const READABLE_WIDTH = 640;
/** From here up, a territory shows its streets and one street's doors side by side. */
export const SPLIT_WIDTH = 720;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  display: { fontSize: 32, lineHeight: 38 },
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Headers, tabs and toasts stop growing here, so that large text still leaves room for the content. */
export const MAX_CHROME_SCALE = 1.3;
