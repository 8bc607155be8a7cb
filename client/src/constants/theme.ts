export const colors = {
  night: '#11101C',
  nightRaised: '#24222E',
  nightOutline: '#43404E',
  nightInput: '#303036',
  nightText: '#B6BBC6',
  nightLink: '#F08A57',
  nightDanger: '#FCA5A5',
  accent: '#E76124',
  orange: '#C4490C',
  orangeText: '#B8430A',
  navy: '#1E1951',
  indigo: '#3F35A0',
  page: '#F6F6F6',
  glow: '#F5BC9D',
  white: '#FFFFFF',
  cream: '#FCEEDD',
  sky: '#DBEAFE',
  selected: '#FFF4EC',
  strong: '#11101C',
  body: '#1F2937',
  muted: '#565F6E',
  divider: '#E5E7EB',
  buttonOutline: '#CDD1DA',
  inputOutline: '#8D95A7',
  peach: '#FFC3A8',
  success: '#15803D',
  danger: '#B91C1C',
  scrim: 'rgba(17, 16, 28, 0.55)',
  caption: 'rgba(17, 16, 28, 0.75)',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** A tint with the ink that reads on it, for pills, notices and calendar blocks. */
export const tones = {
  grey: { fill: '#F3F4F6', ink: '#4B5563' },
  blue: { fill: '#DBEAFE', ink: '#1D4ED8' },
  violet: { fill: '#EDE9FE', ink: '#5B21B6' },
  orange: { fill: '#FFE3D4', ink: '#A83806' },
  green: { fill: '#DCFCE7', ink: '#166534' },
  amber: { fill: '#FEF3C7', ink: '#92400E' },
  red: { fill: '#FEE2E2', ink: '#B91C1C' },
  alarm: { fill: '#B91C1C', ink: '#FFFFFF' },
} as const;
export type Tone = keyof typeof tones;

export const mapColors = {
  sea: '#D5E3F5',
  land: '#F0EEEA',
  town: '#E6E2DE',
  kerb: '#D8D2CB',
  border: '#CFC9C2',
} as const;

export const fonts = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const radii = { card: 28, band: 20, heading: 16, input: 14, capsule: 999 } as const;

export const sizes = {
  touch: 44,
  mainButton: 56,
  rail: 196,
  gutter: 16,
  tablet: 700,
  desk: 1024,
} as const;

/** Only what floats above the page casts a shadow. */
export const floatingShadow = '0 8px 28px rgba(17, 16, 28, 0.18)';
