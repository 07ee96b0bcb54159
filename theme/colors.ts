export type ColorScheme = 'light' | 'dark';

const lightColors = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  bar: '#FFFDFA',
  heading: '#0C2547',
  body: '#1F3354',
  secondary: '#4F6885',
  accent: '#0E6B93',
  selected: '#E0F2FA',
  divider: 'rgba(12,37,71,0.09)',
  outline: 'rgba(12,37,71,0.24)',
  barOutline: 'rgba(12,37,71,0.04)',
  sun: '#9A5B00',
  live: '#1E7A4F',
  destructive: '#B93A36',
  warningFill: '#FBEBCB',
  warning: '#7A4A00',
  track: '#E9E4DA',
  mapLand: '#EDE8D5',
  /** Text on FILL_COLORS. */
  onFill: '#FFFFFF',
  // The value ramp, by ChanceLevel, and the text on each step.
  level0: '#E9E4DA',
  level1: '#BFE7F6',
  level2: '#5FC4EC',
  level3: '#1F6FC0',
  level4: '#4B35A8',
  onLevel0: '#4F6885',
  onLevel1: '#0C2547',
  onLevel2: '#0C2547',
  onLevel3: '#FFFFFF',
  onLevel4: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#071226',
  card: '#10264A',
  bar: '#16233F',
  heading: '#FFFFFF',
  body: '#DCE5F0',
  secondary: '#A5B5CB',
  accent: '#8FDCF5',
  selected: '#17406A',
  divider: 'rgba(255,255,255,0.11)',
  outline: 'rgba(255,255,255,0.3)',
  barOutline: 'rgba(255,255,255,0.12)',
  sun: '#F4C87B',
  live: '#6FD6A0',
  destructive: '#FF9A94',
  warningFill: '#44361C',
  warning: '#F4C87B',
  track: '#22385C',
  mapLand: '#223E68',
  onFill: '#FFFFFF',
  level0: '#22385C',
  level1: '#245E86',
  level2: '#3FA9DB',
  level3: '#8FDCF5',
  level4: '#CDBBFF',
  onLevel0: '#A5B5CB',
  onLevel1: '#FFFFFF',
  onLevel2: '#071226',
  onLevel3: '#071226',
  onLevel4: '#071226',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The same in both schemes. */
export const FILL_COLORS = {
  primaryStart: '#157CAA',
  primaryEnd: '#0E6B93',
  destructive: '#B93A36',
  backdrop: 'rgba(4,10,22,0.6)',
};

export const SKY_COLORS = {
  day: ['#0A1936', '#14305C', '#35628F'],
  night: ['#0A1936', '#1A2B5A'],
  ground: '#0A1936',
  light: '#FFFFFF',
  /** From the inside of the primary bow outward. */
  spectrum: ['#8B6CF0', '#4C8DF6', '#3CCFCF', '#63D471', '#FFE066', '#FFA24C', '#FF5F6D'],
} as const;
