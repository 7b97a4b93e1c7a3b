import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { fonts } from './typography';

export { fonts, maxFontScales, typography } from './typography';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { input: 12, card: 20, pill: 999 };
export const sizes = { touchTarget: 44, input: 48, button: 52 };

export const sectionTones = {
  home: 'blue',
  contacts: 'orange',
  children: 'pink',
  pets: 'purple',
  activities: 'green',
  safety: 'teal',
};

export const entryTypeTones = {
  meal: 'green',
  nap: 'purple',
  diaper: 'teal',
  medication: 'pink',
  note: 'blue',
  incident: 'orange',
};

const AVATAR_TONES = ['pink', 'orange', 'purple', 'teal', 'blue', 'green'];

export function getAvatarTone(index) {
  return AVATAR_TONES[index % AVATAR_TONES.length];
}

const sharedColors = {
  primary: '#2565B8',
  onPrimary: '#FFFFFF',
  danger: '#B92B27',
  inputBorder: '#8792A8',
  // Scanners need dark modules on a light background in both themes.
  qrForeground: '#2E3A59',
  qrBackground: '#FFFFFF',
};

const lightPalette = {
  gradient: ['#FFD3DA', '#ECECFB', '#D3F8D6'],
  shadow: '0 2px 10px rgba(46, 58, 89, 0.07)',
  colors: {
    ...sharedColors,
    background: '#ECECFB',
    surface: '#FFFFFF',
    text: '#2E3A59',
    textSecondary: '#59657F',
    divider: '#E4E9F2',
    inputBackground: '#F7F9FC',
    accent: '#2565B8',
    link: '#1F569E',
    dangerText: '#B92B27',
    backdrop: 'rgba(20, 24, 42, 0.55)',
    inverseSurface: '#2E3A59',
    inverseOnSurface: '#FFFFFF',
    inversePrimary: '#B5D3FA',
  },
  tones: {
    blue: { foreground: '#2565B8', background: '#E6F0FC' },
    orange: { foreground: '#A84F06', background: '#FFF1E0' },
    pink: { foreground: '#C23553', background: '#FFECEF' },
    purple: { foreground: '#6B4FBF', background: '#EFEBFC' },
    green: { foreground: '#23773A', background: '#E6F6E9' },
    teal: { foreground: '#0B7480', background: '#E0F4F6' },
    neutral: { foreground: '#2E3A59', background: '#EDF1F7' },
    warning: { foreground: '#964806', background: '#FFF1E0' },
    alert: { foreground: '#8F1D1A', background: '#FDECEA' },
  },
};

const darkPalette = {
  gradient: ['#14182A', '#14182A'],
  shadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  colors: {
    ...sharedColors,
    background: '#14182A',
    surface: '#20263D',
    text: '#E9ECF5',
    textSecondary: '#AAB3CA',
    divider: '#333B58',
    inputBackground: '#191E33',
    accent: '#9CC4F7',
    link: '#9CC4F7',
    dangerText: '#FFC9C4',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    inverseSurface: '#E9ECF5',
    inverseOnSurface: '#20263D',
    inversePrimary: '#1F569E',
  },
  tones: {
    blue: { foreground: '#9CC4F7', background: '#333B58' },
    orange: { foreground: '#FFC58A', background: '#333B58' },
    pink: { foreground: '#FFB6C1', background: '#333B58' },
    purple: { foreground: '#C9B9FF', background: '#333B58' },
    green: { foreground: '#9FE0AE', background: '#24403A' },
    teal: { foreground: '#8EDCE5', background: '#333B58' },
    neutral: { foreground: '#E9ECF5', background: '#333B58' },
    warning: { foreground: '#FFD9A3', background: '#43321C' },
    alert: { foreground: '#FFC9C4', background: '#48222A' },
  },
};

const regularFont = { fontFamily: fonts.regular, fontWeight: 'normal' };

function createTheme(palette, paperTheme, navigationTheme) {
  const { colors } = palette;
  return {
    ...paperTheme,
    ...palette,
    colors: { ...paperTheme.colors, ...colors, onSurface: colors.text, error: colors.dangerText },
    fonts: configureFonts({ config: { ...regularFont, letterSpacing: 0 } }),
    navigation: {
      ...navigationTheme,
      colors: {
        ...navigationTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, MD3LightTheme, DefaultTheme);
export const darkTheme = createTheme(darkPalette, MD3DarkTheme, DarkTheme);
