export const lightColors = {
  background: '#FFFCF9',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F1EB',
  text: '#26242B',
  textSecondary: '#57545E',
  textMuted: '#6F6B76',
  border: '#EDE6DD',
  controlBorder: '#8E8995',
  backdrop: '#14101899',
  accent: '#CB351C',
  accentSoft: '#FFEEE9',
  success: '#1F7A4A',
  successSoft: '#E6F5EC',
  warning: '#855400',
  warningSoft: '#FFF3D6',
  danger: '#B3263E',
  dangerSoft: '#FDECEF',
  violet: '#5B4BC4',
  violetSoft: '#F0EDFC',
  orange: '#A84A00',
  orangeSoft: '#FFF0E0',
  blue: '#1C64A8',
  blueSoft: '#E8F2FD',
  pink: '#B0306E',
  pinkSoft: '#FDEBF4',
  neutral: '#57545E',
  neutralSoft: '#F6F1EB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#161519',
  surface: '#222026',
  surfaceMuted: '#2D2A32',
  text: '#F5F2F7',
  textSecondary: '#C5C1CC',
  textMuted: '#A09BA8',
  border: '#35323B',
  controlBorder: '#8E8995',
  backdrop: '#000000B3',
  accent: '#FF8A70',
  accentSoft: '#3A211D',
  success: '#6FD69C',
  successSoft: '#17301F',
  warning: '#F5C35B',
  warningSoft: '#362A10',
  danger: '#FF8FA0',
  dangerSoft: '#3B1C23',
  violet: '#B9AEFF',
  violetSoft: '#28234A',
  orange: '#FFB070',
  orangeSoft: '#3A2614',
  blue: '#8CC4FF',
  blueSoft: '#172B40',
  pink: '#FF9CCB',
  pinkSoft: '#3B1B2C',
  neutral: '#C5C1CC',
  neutralSoft: '#2D2A32',
};

/** A tone is a text colour that has a matching background, named `<tone>Soft`. */
export const TONES = [
  'accent',
  'success',
  'warning',
  'danger',
  'violet',
  'orange',
  'blue',
  'pink',
  'neutral',
] as const;
export type Tone = (typeof TONES)[number];

/** Drawn on a photo, so the same in both themes. */
export const photoColors = {
  marker: '#FFFFFF',
  markerText: '#26242B',
  nextMarker: '#CB351C',
  doneMarker: '#1F7A4A',
  progressTrack: '#EDE6DD',
  shade: '#141018',
  scrim: '#14101880',
};

/** For the shutter and the mascot. Its contrast is too low for text. */
export const brandColor = '#FF6647';

export const confettiColors = [brandColor, '#FFC531', '#8F7DF2', '#4CC790', '#81C7FF', '#FF8BAE'];

export const shadows = {
  floating: '0 8px 24px #14101824',
  marker: '0 2px 6px #14101859',
};
