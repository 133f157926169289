import { DarkTheme, type Theme } from '@react-navigation/native';

import { COLORS } from './tokens';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.screenBackground,
    card: COLORS.barBackground,
    text: COLORS.bodyText,
    border: COLORS.divider,
    notification: COLORS.danger,
  },
};
