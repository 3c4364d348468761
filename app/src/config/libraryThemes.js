// Our tokens, in the shapes that Paper and React Navigation ask for.
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import { FONT, PALETTES } from '../constants/theme.js';

const regular = { fontFamily: FONT.regular, fontWeight: 'normal' };
const bold = { fontFamily: FONT.bold, fontWeight: 'normal' };

const paperTheme = (base, palette) => ({
  ...base,
  palette,
  fonts: configureFonts({ config: { ...regular, letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: palette.blue,
    onPrimary: palette.onFill,
    primaryContainer: palette.tint.blue,
    onPrimaryContainer: palette.blue,
    background: palette.well,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.divider,
    onSurfaceVariant: palette.muted,
    outline: palette.border,
    outlineVariant: palette.divider,
    error: palette.red,
    inverseSurface: palette.ink,
    inverseOnSurface: palette.card,
    backdrop: palette.scrim,
  },
});

export const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, PALETTES.light),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};

export const navigationTheme = ({ dark, palette }) => ({
  dark,
  fonts: { regular, medium: regular, bold, heavy: bold },
  colors: {
    primary: palette.blue,
    background: palette.gradient[1],
    card: palette.card,
    text: palette.ink,
    border: palette.divider,
    notification: palette.rose,
  },
});
