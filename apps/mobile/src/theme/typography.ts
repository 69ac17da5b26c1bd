import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

// Each weight is its own font file, so a style names a family and never a `fontWeight`.
export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 32, lineHeight: 39, letterSpacing: -0.64 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.48 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: 'Inter_700Bold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

export type TextVariant = keyof typeof typography;

/** Caps on the system's text size. */
export const maxFontScales = {
  default: 2,
  /** Titles, which start out large, and text that would otherwise displace the scrolling content. */
  large: 1.5,
  /** Text in a shape of fixed size, such as the tab bar or a marker. */
  constrained: 1.2,
};
