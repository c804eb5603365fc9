import { createContext, useContext } from 'react';
// Paper's Babel plugin has no path for these, and would load every component at start-up.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { ANIMATION } from './motion';
import { darkPalette, lightPalette } from './palette';
import { fonts, radius } from './sizes';

// Each weight is its own font file, so a numeric weight would thicken it a second time.
const withOurFonts = (variants) =>
  Object.fromEntries(
    Object.entries(variants).map(([name, variant]) => {
      const fontFamily = /^(title|headline|labelLarge)/.test(name) ? fonts.bold : fonts.regular;
      return [name, { ...variant, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
    }),
  );

function paperTheme(base, palette) {
  const { sheet } = palette;
  return {
    ...base,
    animation: ANIMATION,
    roundness: radius.control,
    fonts: withOurFonts(base.fonts),
    colors: {
      ...base.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.panel,
      onPrimaryContainer: palette.text,
      secondaryContainer: palette.panel,
      onSecondaryContainer: palette.text,
      background: palette.background,
      surface: palette.background,
      surfaceVariant: palette.panel,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.bad,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: sheet,
        level2: sheet,
        level3: sheet,
        level4: sheet,
        level5: sheet,
      },
    },
  };
}

function navigationTheme({ dark }, palette) {
  const regular = { fontFamily: fonts.regular, fontWeight: 'normal' };
  const bold = { fontFamily: fonts.bold, fontWeight: 'normal' };
  return {
    dark,
    fonts: { regular, medium: regular, bold, heavy: bold },
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.bad,
    },
  };
}

// Paper copies its whole theme for each button and card, so the palette is kept out of it.
const themeOf = (base, palette) => ({
  palette,
  paper: paperTheme(base, palette),
  navigation: navigationTheme(base, palette),
});

export const THEMES = {
  light: themeOf(MD3LightTheme, lightPalette),
  dark: themeOf(MD3DarkTheme, darkPalette),
};

export const PaletteContext = createContext(null);

export const usePalette = () => useContext(PaletteContext);
