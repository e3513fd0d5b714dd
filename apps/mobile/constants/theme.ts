import type { TextStyle } from 'react-native';

export const colors = {
  page: '#F8FAFC',
  panel: '#FFFFFF',
  recessed: '#F1F5F9',
  line: '#E2E8F0',
  /** A calendar's lines on paper, where `line` is too faint. */
  grid: '#CBD5E1',
  /** Edges of things to tap or type in. */
  outline: '#94A3B8',
  text: '#0F172A',
  /** A step darker than slate 500, which falls short of 4.5:1 on the recessed fill. */
  secondary: '#5B6A80',
  primary: '#334155',
  active: '#1E293B',
  onPrimary: '#FFFFFF',
  link: '#2563EB',
  pressed: 'rgba(15, 23, 42, 0.08)',
  scrim: '#0F172A',
  transparent: 'transparent',
  kakao: '#FEE500',
  kakaoSymbol: '#000000',
  onKakao: 'rgba(0, 0, 0, 0.85)',
} as const;

export const tones = {
  neutral: { text: '#475569', fill: '#F1F5F9', border: '#E2E8F0' },
  good: { text: '#15803D', fill: '#F0FDF4', border: '#BBF7D0' },
  caution: { text: '#B45309', fill: '#FFFBEB', border: '#FDE68A' },
  bad: { text: '#B91C1C', fill: '#FEF2F2', border: '#FECACA' },
  note: { text: '#1D4ED8', fill: '#EFF6FF', border: '#BFDBFE' },
} as const;

export type Tone = keyof typeof tones;

/** Neighbours differ in hue, and white text on each keeps 4.5:1. */
export const processColors = [
  '#475569',
  '#7C3AED',
  '#0F766E',
  '#C2410C',
  '#1D4ED8',
  '#A16207',
  '#BE185D',
  '#4D7C0F',
  '#0E7490',
  '#9333EA',
  '#92400E',
] as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { xs: 6, sm: 8, md: 10, lg: 12, xl: 16, round: 999 } as const;

export const size = { touch: 44, header: 56, dock: 60, column: 480 } as const;

export const typography = {
  amount: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  pageTitle: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  sheetTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  pill: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
