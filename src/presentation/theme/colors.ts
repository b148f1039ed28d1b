export const LIGHT_COLORS = {
  background: '#F0F4EC',
  surface: '#FDFEFB',
  text: '#14211A',
  muted: '#55665B',
  border: '#DDE5D8',
  primary: '#1C6B47',
  onPrimary: '#FFFFFF',
  primarySoft: '#DCEEDF',
  warning: '#7A4B00',
  warningSoft: '#FFF1D1',
  warningBorder: '#EFD391',
  danger: '#B02A20',
  dangerSoft: '#FCE8E4',
  yellow: '#FFF0C9',
  orange: '#FBE1D6',
  blue: '#E1ECF7',
  green: '#E4F0D6',
  leadStart: '#15583A',
  leadEnd: '#27804F',
  onLead: '#FFFFFF',
  scrim: '#0A120D85',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type TileColor = 'yellow' | 'orange' | 'blue' | 'green';

export const DARK_COLORS: Colors = {
  background: '#0D1712',
  surface: '#19271F',
  text: '#ECF4EE',
  muted: '#9DB2A4',
  border: '#2A3B31',
  primary: '#72D3A0',
  onPrimary: '#06261A',
  primarySoft: '#1C3D2C',
  warning: '#F6D283',
  warningSoft: '#33290F',
  warningBorder: '#5C4A1C',
  danger: '#F5A79E',
  dangerSoft: '#3A1B17',
  yellow: '#3A3319',
  orange: '#3D2A22',
  blue: '#1F3040',
  green: '#263A1F',
  leadStart: '#15583A',
  leadEnd: '#27804F',
  onLead: '#FFFFFF',
  scrim: '#000000B3',
};

/** Green is changed, amber needs the user, red conflicts or deletes, and blue informs. */
export const TONE_COLORS = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  info: { foreground: 'text', background: 'blue' },
  neutral: { foreground: 'muted', background: 'background' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
