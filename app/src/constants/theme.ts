import type { DayType } from '@timesheet/domain/timesheet/rules';

export const tones = ['blue', 'indigo', 'green', 'orange', 'red', 'grey'] as const;
export type Tone = (typeof tones)[number];

/** One hue in its four uses. `text` reaches 4.5:1 on cards and on `tint`, and `inkOn` reaches it on `solid`. */
interface Shades {
  fill: string;
  solid: string;
  text: string;
  tint: string;
}

export interface Theme extends Record<Tone, Shades> {
  scheme: 'light' | 'dark';
  background: string;
  card: string;
  raised: string;
  /** Behind segmented controls and steppers. */
  track: string;
  /** Over the blur of the header and the tab bar. */
  bar: string;
  backdrop: string;
  line: string;
  /** The edge of an input. */
  outline: string;
  text: string;
  muted: string;
  onSolid: string;
  /** On solid orange, where white could not be read. */
  onBright: string;
}

const light: Theme = {
  scheme: 'light',
  background: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  track: '#E9E9EE',
  bar: 'rgba(255, 255, 255, 0.78)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  line: '#E3E3E8',
  outline: '#8E8E93',
  text: '#1C1C1E',
  muted: '#66666A',
  onSolid: '#FFFFFF',
  onBright: '#1C1C1E',
  blue: { fill: '#007AFF', solid: '#0066D6', text: '#005FC7', tint: '#DEECFF' },
  indigo: { fill: '#5856D6', solid: '#4B49B8', text: '#4B49B8', tint: '#E5E4FA' },
  green: { fill: '#30D158', solid: '#1B7A35', text: '#17702F', tint: '#DDF6E3' },
  orange: { fill: '#FF9500', solid: '#FFA51F', text: '#9A4500', tint: '#FFECD1' },
  red: { fill: '#FF3B30', solid: '#C4241B', text: '#B81F17', tint: '#FFE1DF' },
  grey: { fill: '#8E8E93', solid: '#1C1C1E', text: '#48484A', tint: '#E9E9EE' },
};

const dark: Theme = {
  scheme: 'dark',
  background: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  track: '#2C2C2E',
  bar: 'rgba(22, 22, 24, 0.78)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  line: '#38383A',
  outline: '#7C7C80',
  text: '#FFFFFF',
  muted: '#AEAEB2',
  onSolid: '#FFFFFF',
  onBright: '#1C1C1E',
  blue: { fill: '#0A84FF', solid: '#0A6CDB', text: '#6CB4FF', tint: '#12304F' },
  indigo: { fill: '#5E5CE6', solid: '#5E5CE6', text: '#B1B0FF', tint: '#2A2958' },
  green: { fill: '#32D74B', solid: '#1B7A35', text: '#5BE371', tint: '#15381D' },
  orange: { fill: '#FF9F0A', solid: '#FFA51F', text: '#FFB84D', tint: '#43290A' },
  red: { fill: '#FF453A', solid: '#C9302A', text: '#FF8F88', tint: '#4A1815' },
  grey: { fill: '#8E8E93', solid: '#636366', text: '#D1D1D6', tint: '#2C2C2E' },
};

export const themes = { light, dark };

export const inkOn = (tone: Tone): 'onSolid' | 'onBright' => (tone === 'orange' ? 'onBright' : 'onSolid');

export const dayTones: Record<DayType, Tone> = { full: 'blue', half: 'orange', double: 'indigo', absent: 'red' };

export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 48 } as const;
export const radius = { s: 6, m: 12, l: 16, xl: 24, pill: 999 } as const;
export const size = {
  touch: 44,
  tick: 22,
  header: 64,
  tabBar: 62,
  rail: 220,
  content: 760,
  wideContent: 1120,
  sheet: 520,
  tightBelow: 360,
  wideFrom: 900,
  desktopFrom: 1200,
} as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

/** How far text follows the device's text size. */
export const mostFontScale = 1.6;

export const typeScale = {
  figure: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  title: { fontSize: 20, lineHeight: 25, fontFamily: fonts.bold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semibold },
  input: { fontSize: 17, lineHeight: 22, fontFamily: fonts.regular },
  strong: { fontSize: 15, lineHeight: 20, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  small: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;
