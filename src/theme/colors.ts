export const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#8B93A1',
  text: '#111827',
  textSoft: '#4B5563',
  textMuted: '#6B7280',
  primary: '#0D7377',
  primaryTint: '#E6F7F7',
  onPrimary: '#FFFFFF',
  hero: '#0D7377',
  onHero: '#FFFFFF',
  onHeroSoft: '#E6F7F7',
  accent: '#FF8F00',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  shadow: 'rgba(17, 24, 39, 0.08)',
  scrim: 'rgba(17, 24, 39, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0F172A',
  card: '#1E293B',
  sunken: '#2B394E',
  hairline: '#334155',
  outline: '#64748B',
  text: '#F9FAFB',
  textSoft: '#CBD5E1',
  textMuted: '#94A3B8',
  primary: '#14B8A6',
  primaryTint: '#11373F',
  onPrimary: '#042F2E',
  hero: '#0B5F62',
  onHero: '#FFFFFF',
  onHeroSoft: '#CCF0EE',
  accent: '#FFA31A',
  warning: '#FCD34D',
  warningTint: '#42300F',
  danger: '#FCA5A5',
  dangerTint: '#4A1D24',
  shadow: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Each meaning's text colour, and the ground on which it stands. */
export const TONES = {
  primary: { ink: 'primary', ground: 'primaryTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
  neutral: { ink: 'textSoft', ground: 'sunken' },
  solid: { ink: 'onPrimary', ground: 'primary' },
  onHero: { ink: 'hero', ground: 'onHero' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;
