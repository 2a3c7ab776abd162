import { useColorScheme } from 'react-native';

const sharedColors = {
  headerControlBackground: '#222225',
  headerControlOverlay: 'rgba(255, 255, 255, 0.14)',
  headerBorder: '#45454A',
  headerText: '#FFFFFF',
  headerTextMuted: '#B4B2AC',
  accent: '#E6BE6A',
  onAccent: '#0B0B0C',
  dangerFill: '#B3202A',
  onDangerFill: '#FFFFFF',
  avatarText: '#F5E3B8',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  headerBackground: '#0B0B0C',
  background: '#F5F4F1',
  surface: '#FFFFFF',
  border: '#E4E2DC',
  text: '#151517',
  textMuted: '#64625D',
  accentText: '#7D5C12',
  accentTint: '#F9F0DA',
  success: '#0D6B43',
  successTint: '#E2F3EA',
  danger: '#B3202A',
  dangerTint: '#FCEBEA',
  warning: '#85500A',
  warningTint: '#FDEFD8',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  headerBackground: '#000000',
  background: '#131315',
  surface: '#1F1F22',
  border: '#333337',
  text: '#F4F3F0',
  textMuted: '#A9A7A1',
  accentText: '#E6BE6A',
  accentTint: '#352C17',
  success: '#62D39C',
  successTint: '#14301F',
  danger: '#FF908C',
  dangerTint: '#3C1819',
  warning: '#F3B960',
  warningTint: '#38290F',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export const tones = {
  neutral: { foreground: 'textMuted', tint: 'background' },
  accent: { foreground: 'accentText', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const gradients = {
  registered: ['#06301F', '#0D6B43'],
  stolen: ['#560B11', '#B3202A'],
  noRecord: ['#1F242C', '#454E5C'],
  certificate: ['#26262A', '#0B0B0C'],
} as const;
export type GradientName = keyof typeof gradients;

export const avatarColors = ['#22304C', '#4A2328', '#3E3222', '#1E3A32', '#3A2A4A'];

export const cardShadow = '0 2px 12px rgba(21, 21, 23, 0.06)';
export const toastShadow = '0 6px 24px rgba(0, 0, 0, 0.3)';
