import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: PlusJakartaSans_400Regular,
  [FONT_FAMILY.semibold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILY.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILY.extrabold]: PlusJakartaSans_800ExtraBold,
};

/** With this font's default digits, "1 1/2" looks like "11/2". Tabular digits keep the gap. */
export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILY.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  compact: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
export type FontWeight = keyof typeof FONT_FAMILY;
